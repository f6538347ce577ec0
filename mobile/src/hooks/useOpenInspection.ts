import type { InspectionType, Lease } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../contexts/runtimeContexts';
import { findInspection } from '../stores/recordViews';
import { useDialogs } from './useDialogs';
import { useLeaseInspections } from './useLeaseInspections';
import { useRecord } from './useRecords';

/** Returns an action that opens an inspection of `lease`, and creates it if it can be started. */
export function useOpenInspection(lease: Lease) {
  const { id: leaseId, propertyId } = lease;
  const navigation = useNavigation();
  const session = useSession();
  const { askConfirmation } = useDialogs();
  const inspections = useLeaseInspections(leaseId);
  const spaces = useRecord('properties', propertyId)?.spaces ?? [];
  const moveIn = findInspection(inspections, 'moveIn');

  async function offerMoveIn(): Promise<void> {
    const isAccepted = await askConfirmation({
      title: 'Complete the move-in first',
      message: 'A move-out is compared with the move-in, space by space.',
      confirmLabel: moveIn ? 'Continue move-in' : 'Start move-in',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await openInspection('moveIn');
  }

  async function offerSpacesEditor(): Promise<void> {
    const isAccepted = await askConfirmation({
      title: 'This property has no spaces yet',
      message: 'An inspection goes through the spaces one by one. Add them first.',
      confirmLabel: 'Add spaces',
      cancelLabel: 'Not now',
    });
    if (isAccepted) navigation.navigate('PropertyEditor', { propertyId, focusedField: 'spaces' });
  }

  async function openInspection(type: InspectionType): Promise<void> {
    const existingId = findInspection(inspections, type)?.id;
    if (!existingId && type === 'moveOut' && moveIn?.status !== 'completed') return offerMoveIn();
    if (!existingId && spaces.length === 0) return offerSpacesEditor();
    const inspectionId =
      existingId ?? (await session.inspections.createInspection(leaseId, type, spaces));
    navigation.navigate('Inspection', { inspectionId });
  }

  return openInspection;
}
