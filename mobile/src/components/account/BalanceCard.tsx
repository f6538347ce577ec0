import { formatCount } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useBalance } from '../../hooks/useCredits';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function BalanceCard() {
  const navigation = useNavigation();
  const balance = useBalance();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible aria-label={`Balance: ${formatCount(balance, 'credit')}`}>
          <Text variant="caption" color="muted">
            Balance
          </Text>
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="title">{balance}</Text>
            <Text variant="subheading" weight="medium">
              {balance === 1 ? 'credit' : 'credits'}
            </Text>
          </View>
        </View>
        <Button label="Buy credits" isCompact onPress={() => navigation.navigate('Purchase', {})} />
      </View>
    </Card>
  );
}
