import type { LeaseFields } from '@doorsill/domain';

import { Button, ButtonRow } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { DraftFields } from '../../components/leases/editor/DraftFields';
import { FinalisedFields } from '../../components/leases/editor/FinalisedFields';
import { useSession } from '../../contexts/runtimeContexts';
import { useShowToast } from '../../contexts/ToastProvider';
import { useAfterOpening } from '../../hooks/useAfterOpening';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLeaseForm } from '../../hooks/useLeaseForm';
import type { ScreenProps } from '../../navigation/routes';

export function LeaseEditorScreen({ route, navigation }: ScreenProps<'LeaseEditor'>) {
  const { leaseId, sourceLeaseId, focusedField } = route.params;
  const { records } = useSession();
  const showToast = useShowToast();
  const { form, lease } = useLeaseForm(leaseId, sourceLeaseId);
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  useAfterOpening(() => focusedField && form.setFocus(focusedField));

  async function saveLease(fields: LeaseFields, shouldFinalise: boolean): Promise<void> {
    await records.saveRecord('leases', leaseId, fields, lease?.version);
    disableGuard();
    navigation.popTo('LeaseDetail', { leaseId, shouldFinalise });
    if (!shouldFinalise) showToast({ title: lease?.finalisedAt ? 'Changes saved' : 'Draft saved' });
  }

  const submitSave = form.handleSubmit((fields) => saveLease(fields, false));
  const submitFinalise = form.handleSubmit((fields) => saveLease(fields, true));

  if (lease?.finalisedAt) {
    return (
      <Screen
        isModal
        title="Contacts and reminder"
        footer={<Button label="Save" onPress={submitSave} />}>
        <FinalisedFields form={form} lease={lease} />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button label="Save draft" variant="secondary" className="grow" onPress={submitSave} />
      <Button label="Finalise" className="grow" onPress={submitFinalise} />
    </ButtonRow>
  );
  return (
    <Screen isModal title={lease ? 'Edit lease' : 'New lease'} footer={footer}>
      <DraftFields form={form} leaseId={leaseId} />
    </Screen>
  );
}
