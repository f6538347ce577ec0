import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { FinaliseSheet } from '../components/credits/FinaliseSheet';
import { useSession } from '../contexts/runtimeContexts';
import { useOpenSheet } from '../contexts/SheetProvider';
import type { ScreenProps } from '../navigation/routes';
import type { FinaliseOutcome } from '../services/credits/finaliseService';
import { useAction } from './useAction';
import { useDialogs } from './useDialogs';

type LeaseDetailProps = ScreenProps<'LeaseDetail'>;

/**
 * Returns the finalise action of the LeaseDetail screen. The editor and Purchase start the same
 * action by navigating there with `shouldFinalise`.
 */
export function useFinaliseFlow() {
  const navigation = useNavigation<LeaseDetailProps['navigation']>();
  const { leaseId, shouldFinalise } = useRoute<LeaseDetailProps['route']>().params;
  const { finalisation } = useSession();
  const { askConfirmation } = useDialogs();
  const openSheet = useOpenSheet();

  async function offerRejectionReview(): Promise<void> {
    const isAccepted = await askConfirmation({
      title: "This lease isn't synced yet",
      message:
        "A change to the lease, its property or its template couldn't sync. Review it, then finalise. No credit was used.",
      confirmLabel: 'Review',
      cancelLabel: 'Not now',
    });
    if (isAccepted) navigation.navigate('Rejections');
  }

  async function finaliseLease(): Promise<void> {
    const step = await finalisation.prepareFinalise(leaseId);
    // The user may have left the screen during the sync.
    if (!navigation.isFocused()) return;
    const outcome =
      step.status === 'needsConfirmation'
        ? await openSheet<FinaliseOutcome>((close) => (
            <FinaliseSheet initialPreview={step.preview} onClose={close} />
          ))
        : step.status;
    if (outcome === 'finalised') navigation.navigate('LeaseFinalised', { leaseId });
    if (outcome === 'noCredits') navigation.navigate('Purchase', { leaseId });
    if (outcome === 'unsynced') await offerRejectionReview();
  }

  const action = useAction(finaliseLease);
  const startRequestedFlow = useEffectEvent(() => {
    navigation.setParams({ shouldFinalise: false });
    action.runAction();
  });
  useEffect(() => {
    if (shouldFinalise) startRequestedFlow();
  }, [shouldFinalise]);

  return action;
}
