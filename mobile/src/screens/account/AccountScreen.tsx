import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { BalanceCard } from '../../components/account/BalanceCard';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { NotifyEmailRow } from '../../components/account/NotifyEmailRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { RowCard } from '../../components/common/Card';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SkeletonCards } from '../../components/common/SkeletonCards';
import { Text } from '../../components/common/Text';
import { TextButton } from '../../components/common/TextButton';
import { CreditTxnRow } from '../../components/credits/CreditTxnRow';
import { TabHeader } from '../../components/layout/TabHeader';
import { useCreditHistory } from '../../hooks/useCredits';
import { useUser } from '../../hooks/useUser';

const RECENT_TXN_COUNT = 3;

export function AccountScreen() {
  const navigation = useNavigation();
  const { email } = useUser();
  const history = useCreditHistory();
  return (
    <View className="flex-1">
      <TabHeader title="Account">
        <Text color="on-header" className="pb-12">
          {email}
        </Text>
      </TabHeader>
      <View className="-mt-12 px-5">
        <BalanceCard />
      </View>
      <ScrollView contentContainerClassName="gap-3 px-5 pb-5 pt-1">
        <SectionHeading title="Credit history">
          {history.length > RECENT_TXN_COUNT && (
            <TextButton label="See all" onPress={() => navigation.navigate('CreditHistory')} />
          )}
        </SectionHeading>
        {/* Every account has the free credit's transaction once it has synced. */}
        {history.length === 0 ? (
          <SkeletonCards count={1} label="Loading credit history" />
        ) : (
          <RowCard>
            {history.slice(0, RECENT_TXN_COUNT).map((creditTxn) => (
              <CreditTxnRow key={creditTxn.id} creditTxn={creditTxn} />
            ))}
          </RowCard>
        )}
        <RowCard>
          <NotifyEmailRow />
          <SignOutRow />
          <DeleteAccountRow />
        </RowCard>
      </ScrollView>
    </View>
  );
}
