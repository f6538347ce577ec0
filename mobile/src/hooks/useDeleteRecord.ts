import type { RecordType } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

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

  async function loadPrompt() {
    await records.prepareDeletion(type, id);
    return DELETION_PROMPTS[type](recordStore.getState(), id);
  }

  return async function deleteRecord(): Promise<void> {
    const prompt = await loadPrompt();
    // The user may have left the screen during the sync.
    if (!navigation.isFocused()) return;
    if (!(await askConfirmation({ ...prompt, isDestructive: true }))) return;
    // Another phone may have finalised the lease or added photos while the prompt was open.
    if (!isEqual(prompt, await loadPrompt())) return deleteRecord();
    await records.deleteRecord(type, id);
    onDeleted?.();
    if (navigation.isFocused()) navigation.goBack();
    showToast({ title: `${RECORD_LABELS[type]} deleted` });
  };
}
