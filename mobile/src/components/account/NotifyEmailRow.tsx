import { emailSchema } from '@doorsill/domain';

import { useSession } from '../../contexts/runtimeContexts';
import { useOpenSheet } from '../../contexts/SheetProvider';
import { useShowToast } from '../../contexts/ToastProvider';
import { useUser } from '../../hooks/useUser';
import { ActionRow } from '../common/Row';
import { EMAIL_INPUT_PROPS } from '../forms/TextField';
import { TextSheet } from '../sheets/TextSheet';

const TITLE = 'Send reminders to';

export function NotifyEmailRow() {
  const { updateNotifyEmail } = useSession();
  const { notifyEmail } = useUser();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();

  async function saveEmail(email: string): Promise<void> {
    await updateNotifyEmail(email);
    showToast({ title: 'Address saved' });
  }

  function editEmail() {
    return openSheet((close) => (
      <TextSheet
        title={TITLE}
        label="Email"
        initialText={notifyEmail}
        schema={emailSchema}
        onSave={saveEmail}
        onClose={close}
        {...EMAIL_INPUT_PROPS}
      />
    ));
  }

  return (
    <ActionRow
      icon="notifications-outline"
      title={TITLE}
      subtitle={notifyEmail}
      onPress={editEmail}
    />
  );
}
