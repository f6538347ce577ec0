import type { FieldsByType, RecordMetadata } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../contexts/runtimeContexts';
import { useShowToast } from '../contexts/ToastProvider';
import { RECORD_LABELS } from '../services/recordLabels';
import { useDeleteRecord } from './useDeleteRecord';
import { useDiscardGuard } from './useDiscardGuard';

interface EditorOptions<Type> {
  type: Type;
  id: string;
  /** Undefined for a new record. */
  loadedRecord: RecordMetadata | undefined;
  hasUnsavedEdits: boolean;
}

/** Returns the Save and Delete actions of an editor. Both close the screen. */
export function useRecordEditor<Type extends 'properties' | 'templates'>(
  options: EditorOptions<Type>
) {
  const { type, id, loadedRecord, hasUnsavedEdits } = options;
  const navigation = useNavigation();
  const { records } = useSession();
  const showToast = useShowToast();
  const { disableGuard } = useDiscardGuard(hasUnsavedEdits);

  async function saveRecord(fields: FieldsByType[Type]): Promise<void> {
    await records.saveRecord(type, id, fields, loadedRecord?.version);
    disableGuard();
    navigation.goBack();
    showToast({ title: `${RECORD_LABELS[type]} saved` });
  }

  return { saveRecord, deleteRecord: useDeleteRecord(type, id, disableGuard) };
}
