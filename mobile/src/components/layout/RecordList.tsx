import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { useSession } from '../../contexts/runtimeContexts';
import { type Action, useAction } from '../../hooks/useAction';
import { useHasPulled } from '../../hooks/useSyncStatus';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../common/Button';
import { FirstSyncStatus } from '../sync/FirstSyncStatus';
import { SyncBanners } from '../sync/SyncBanners';

interface RecordListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  emptyState?: ReactElement;
  createLabel: string;
  onCreate: Action;
}

/** A tab's list of cards, with pull to refresh, sync messages and a floating create button. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { items, renderCard, emptyState, createLabel, onCreate } = props;
  const palette = usePalette();
  const hasPulled = useHasPulled();
  const refresh = useAction(useSession().sync.syncNow);

  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.runAction}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5 pt-3">
        {hasPulled && <SyncBanners />}
        {hasPulled ? emptyState : <FirstSyncStatus />}
      </ScrollView>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View className="pb-3">{renderCard(item)}</View>}
        ListHeaderComponent={SyncBanners}
        refreshControl={refreshControl}
        // Otherwise the list follows a visible card when it is sorted or filtered.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 12, paddingBottom: 84 }}
      />
      <View
        className="absolute bottom-4 right-5 rounded-full"
        style={{ boxShadow: `0 6px 14px -6px ${palette.backdrop}` }}>
        <Button icon="add" label={createLabel} onPress={onCreate} />
      </View>
    </View>
  );
}
