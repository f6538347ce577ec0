import { getLocalDate, type Lease } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../contexts/runtimeContexts';
import { useShowToast } from '../../contexts/ToastProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useDialogs } from '../../hooks/useDialogs';
import { MenuButton } from '../common/MenuButton';

export function LeaseMenu({ lease }: { lease: Lease }) {
  const navigation = useNavigation();
  const { records, services } = useSession();
  const { askConfirmation } = useDialogs();
  const showToast = useShowToast();
  const deleteLease = useDeleteRecord('leases', lease.id);

  function copyLease(): void {
    navigation.navigate('LeaseEditor', {
      leaseId: services.random.createUuid(),
      sourceLeaseId: lease.id,
    });
  }

  async function terminateLease(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Terminate this lease?',
      message:
        "It is marked as ended today, and this can't be undone. The credit is not returned. Doorsill does not notify the tenant.",
      confirmLabel: 'Terminate',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await records.updateRecord('leases', lease.id, () => ({
      terminationDate: getLocalDate(new Date()),
    }));
    showToast({ title: 'Lease terminated' });
  }

  const canTerminate = lease.finalisedAt !== null && lease.terminationDate === null;
  return (
    <MenuButton
      title="Lease"
      items={[
        { title: 'Copy to new draft', icon: 'copy-outline', value: copyLease },
        canTerminate && {
          title: 'Terminate',
          icon: 'stop-circle-outline',
          tone: 'warning',
          value: terminateLease,
        },
        { title: 'Delete', icon: 'trash-outline', tone: 'danger', value: deleteLease },
      ]}
    />
  );
}
