import { formatCount } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useBalance } from '../../hooks/useCredits';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function BalanceBadge() {
  const navigation = useNavigation();
  const balance = formatCount(useBalance(), 'credit');
  return (
    <Touchable
      aria-label={balance}
      accessibilityHint="Opens Buy credits"
      className="min-h-11 justify-center"
      onPress={() => navigation.navigate('Purchase', {})}>
      <View className="flex-row items-center gap-1.5 rounded-full bg-credit px-3.5 py-2">
        <Icon name="ticket" size={16} color="on-credit" />
        <Text variant="label" weight="semibold" color="on-credit" maxFontSizeMultiplier={1.3}>
          {balance}
        </Text>
      </View>
    </Touchable>
  );
}
