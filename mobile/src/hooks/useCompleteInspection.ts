import { formatCount, formatList, type Inspection, INSPECTION_TYPE_LABELS } from '@doorsill/domain';

import { useSession } from '../contexts/runtimeContexts';
import { useShowToast } from '../contexts/ToastProvider';
import { useDialogs } from './useDialogs';
import { usePhotos } from './usePhotos';

/** Returns the Complete action. `showItem` shows the item that still needs a rating. */
export function useCompleteInspection(inspection: Inspection, showItem: (index: number) => void) {
  const { id, items, type } = inspection;
  const { inspections } = useSession();
  const { askConfirmation } = useDialogs();
  const { isImporting } = usePhotos();
  const showToast = useShowToast();
  const unratedLabels = items
    .filter(({ condition }) => !condition)
    .map(({ spaceLabel }) => spaceLabel);

  async function offerUnratedItem(): Promise<void> {
    const isAccepted = await askConfirmation({
      title: `${formatCount(unratedLabels.length, 'space needs', 'spaces need')} a rating`,
      message: `Rate ${formatList(unratedLabels)} to complete the inspection.`,
      confirmLabel: `Go to ${unratedLabels[0]}`,
      cancelLabel: 'Not now',
    });
    if (isAccepted) showItem(items.findIndex(({ condition }) => !condition));
  }

  return async function completeInspection(): Promise<void> {
    if (unratedLabels.length > 0) return offerUnratedItem();
    if (isImporting)
      return showToast({ tone: 'danger', title: 'Wait until your photos are saved' });
    const isConfirmed = await askConfirmation({
      title: `Complete the ${INSPECTION_TYPE_LABELS[type].toLowerCase()}?`,
      message:
        'This locks the report. Nothing can be added or changed afterwards. Photos keep uploading.',
      confirmLabel: 'Complete',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) await inspections.completeInspection(id);
  };
}
