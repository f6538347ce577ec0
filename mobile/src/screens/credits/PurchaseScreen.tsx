import { formatCount } from '@doorsill/domain';
import { useEffect, useState } from 'react';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { StateMessage } from '../../components/common/StateMessage';
import { BalanceSummary } from '../../components/credits/BalanceSummary';
import { Checkout } from '../../components/credits/Checkout';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../contexts/runtimeContexts';
import { useBalance } from '../../hooks/useCredits';
import { usePropertyName } from '../../hooks/usePropertyName';
import type { ScreenProps } from '../../navigation/routes';

/** Refreshes the balance at mount, and returns whether it has risen at any time since. */
function useHasGainedCredits(): boolean {
  const { userStore, resumeBackgroundWork } = useSession();
  const [hasGainedCredits, setHasGainedCredits] = useState(false);

  useEffect(() => {
    resumeBackgroundWork();
    return userStore.subscribe((user, previousUser) => {
      if (user.credits > previousUser.credits) setHasGainedCredits(true);
    });
  }, [userStore, resumeBackgroundWork]);

  return hasGainedCredits;
}

export function PurchaseScreen({ route, navigation }: ScreenProps<'Purchase'>) {
  const { leaseId } = route.params;
  const { purchases } = useSession();
  const draftName = usePropertyName(leaseId);
  const balance = useBalance();

  if (useHasGainedCredits()) {
    const footer =
      leaseId && draftName ? (
        <Button
          label="Continue to finalise"
          onPress={() => navigation.popTo('LeaseDetail', { leaseId, shouldFinalise: true })}
        />
      ) : (
        <Button label="Done" onPress={() => navigation.goBack()} />
      );
    const draftNote = draftName ? `\n${draftName} is ready to finalise.` : '';
    return (
      <Screen isModal title="Buy credits" footer={footer}>
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title="Credits added"
          detail={`You now have ${formatCount(balance, 'credit')}.${draftNote}`}
        />
      </Screen>
    );
  }

  if (purchases) return <Checkout purchases={purchases} draftName={draftName} />;

  return (
    <Screen isModal title="Buy credits">
      <BalanceSummary draftName={draftName} />
      <Banner
        tone="neutral"
        icon="storefront-outline"
        title="Buying is unavailable"
        detail="This version of Doorsill can't sell credits. Your drafts stay saved."
      />
    </Screen>
  );
}
