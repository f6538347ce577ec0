import { type Contact, getDialString, listEmails } from '@doorsill/domain';

import { useRuntime } from '../contexts/runtimeContexts';
import { useDialogs } from './useDialogs';

function createMailtoUrl(emails: string[]): string {
  const encodeEmail = (email: string) => email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${emails.map(encodeEmail).join(',')}`;
}

export function useContactActions() {
  const { linkOpener } = useRuntime().services;
  const { askChoice, askConfirmation } = useDialogs();

  /** If no app opens `url`, shows `values` so that the user can copy them. */
  async function openUrl(url: string, failureTitle: string, values: string[]): Promise<void> {
    try {
      await linkOpener.openUrl(url);
    } catch {
      await askConfirmation({
        title: failureTitle,
        message: 'Press and hold to copy.',
        items: values,
      });
    }
  }

  async function callContact(contacts: Contact[]): Promise<void> {
    const choices = contacts.map(({ name, phone }) => ({
      value: phone,
      title: name || 'Tenant',
      subtitle: phone,
      icon: 'call-outline' as const,
    }));
    const phone =
      choices.length > 1
        ? await askChoice({ title: 'Who do you want to call?', choices })
        : choices[0]?.value;
    if (phone) await openUrl(`tel:${getDialString(phone)}`, "Couldn't start the call", [phone]);
  }

  function emailContacts(contacts: Contact[]): Promise<void> {
    const emails = listEmails(contacts);
    return openUrl(createMailtoUrl(emails), "Couldn't open a mail app", emails);
  }

  return { callContact, emailContacts };
}
