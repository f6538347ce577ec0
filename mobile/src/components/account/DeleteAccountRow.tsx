import { formatCount } from '@doorsill/domain';

import { useRuntime, useSession } from '../../contexts/runtimeContexts';
import { useShowToast } from '../../contexts/ToastProvider';
import { useDialogs } from '../../hooks/useDialogs';
import { ActionRow } from '../common/Row';

export function DeleteAccountRow() {
  const { auth } = useRuntime();
  const session = useSession();
  const { askConfirmation } = useDialogs();
  const showToast = useShowToast();

  async function confirmDeletion(): Promise<void> {
    // The prompt names the current balance.
    await session.sync.syncNow();
    const { credits } = session.userStore.getState();
    const creditNote = credits > 0 ? ` You lose ${formatCount(credits, 'unused credit')}.` : '';
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      message: `Every property, template, lease, inspection and photo is deleted, and photo links that you sent stop working.${creditNote} This can't be undone.`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await auth.deleteAccount(session);
    showToast({ title: 'Account deleted' });
  }

  return (
    <ActionRow
      icon="trash-outline"
      tone="danger"
      title="Delete account"
      trailing={null}
      onPress={confirmDeletion}
    />
  );
}
