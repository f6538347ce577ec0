import { formatCount } from '@doorsill/domain';

import { useBalance } from '../../hooks/useCredits';
import { StateMessage } from '../common/StateMessage';

/** `draftName` names the draft that is waiting for a credit. */
export function BalanceSummary({ draftName }: { draftName: string | undefined }) {
  const balance = useBalance();
  return (
    <StateMessage
      isInline
      icon="ticket"
      tone="credit"
      title={balance === 0 ? 'No credits left' : `You have ${formatCount(balance, 'credit')}`}
      detail={
        draftName
          ? `${draftName} is saved as a draft.\nYou need 1 credit to finalise it.`
          : 'Drafts are always free. You use a credit when you finalise a lease.'
      }
    />
  );
}
