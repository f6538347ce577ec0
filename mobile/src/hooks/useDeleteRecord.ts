import type { RecordType } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../contexts/runtimeContexts';
import { useShowToast } from '../contexts/ToastProvider';
import { DELETION_PROMPTS } from '../services/deletionPrompts';
import { RECORD_LABELS } from '../services/recordLabels';
import { useDialogs } from './useDialogs';

/** Returns an action that syncs, asks, deletes the record and closes the screen. */
export function useDeleteRecord(type: RecordType, id: string, onDeleted?: () => void) {
  const { records, recordStore } = useSession();
  const { askConfirmation } = useDialogs();
  const navigation = useNavigation();
  const showToast = useShowToast();

  return async function deleteRecord(): Promise<void> {
    await records.prepareDeletion(type, id);
    // The user may have left the screen during the sync.
    if (!navigation.isFocused()) return;
    const prompt = DELETION_PROMPTS[type](recordStore.getState(), id);
    if (!(await askConfirmation({ ...prompt, isDestructive: true }))) return;
    await records.deleteRecord(type, id);
    onDeleted?.();
    if (navigation.isFocused()) navigation.goBack();
    showToast({ title: `${RECORD_LABELS[type]} deleted` });
  };
}
