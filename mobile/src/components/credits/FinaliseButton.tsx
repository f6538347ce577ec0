import { formatCount } from '@doorsill/domain';

import { useBalance, useHasFreeCredit } from '../../hooks/useCredits';
import { useFinaliseFlow } from '../../hooks/useFinaliseFlow';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

function describeCost(balance: number, hasFreeCredit: boolean): string {
  if (balance === 0) return 'Needs 1 credit';
  return hasFreeCredit
    ? 'Uses your free credit'
    : `Uses 1 credit · You have ${formatCount(balance, 'credit')}`;
}

export function FinaliseButton() {
  const { runAction, isRunning } = useFinaliseFlow();
  const cost = describeCost(useBalance(), useHasFreeCredit());
  return (
    <>
      <Button label="Finalise" isBusy={isRunning} onPress={runAction} />
      <Text variant="caption" color="muted" className="text-center">
        {cost}
      </Text>
    </>
  );
}
