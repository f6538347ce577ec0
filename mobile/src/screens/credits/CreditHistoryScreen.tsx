import { clsx } from 'clsx';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_CLASSES, Divider } from '../../components/common/Card';
import { CreditTxnRow } from '../../components/credits/CreditTxnRow';
import { Screen } from '../../components/layout/Screen';
import { useCreditHistory } from '../../hooks/useCredits';

export function CreditHistoryScreen() {
  const history = useCreditHistory();
  const marginBottom = useSafeAreaInsets().bottom + 12;
  return (
    <Screen title="Credit history" isScrollable={false}>
      <View
        className={clsx(CARD_CLASSES, 'mx-5 mt-1 shrink overflow-hidden')}
        style={{ marginBottom }}>
        <FlatList
          data={history}
          renderItem={({ item }) => <CreditTxnRow creditTxn={item} />}
          ItemSeparatorComponent={Divider}
          contentContainerClassName="px-4 py-1"
        />
      </View>
    </Screen>
  );
}
