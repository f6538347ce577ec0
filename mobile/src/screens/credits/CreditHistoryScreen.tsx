import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { CARD_CLASSES, Divider } from '../../components/common/Card';
import { BalanceBadge } from '../../components/credits/BalanceBadge';
import { CreditTxnRow } from '../../components/credits/CreditTxnRow';
import { Screen } from '../../components/layout/Screen';
import { useCreditHistory } from '../../hooks/useCredits';

export function CreditHistoryScreen() {
  const history = useCreditHistory();
  return (
    <Screen title="Credit history" trailing={<BalanceBadge />} isScrollable={false}>
      <View className={clsx(CARD_CLASSES, 'mb-3 flex-1 overflow-hidden')}>
        <FlashList
          data={history}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CreditTxnRow creditTxn={item} />}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
        />
      </View>
    </Screen>
  );
}
