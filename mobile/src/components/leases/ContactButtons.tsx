import type { Contact } from '@doorsill/domain';
import { View } from 'react-native';

import { useContactActions } from '../../hooks/useContactActions';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface ContactButtonsProps {
  party: 'Tenant' | 'Landlord';
  contacts: Contact[];
  hasDialler: boolean;
}

export function hasContactMethod(contact: Contact, hasDialler: boolean): boolean {
  return contact.email !== '' || (hasDialler && contact.phone !== '');
}

export function ContactButtons({ party, contacts, hasDialler }: ContactButtonsProps) {
  const { callContact, emailContacts } = useContactActions();
  if (!contacts.some((contact) => hasContactMethod(contact, hasDialler))) return null;
  const contactsWithPhone = contacts.filter(({ phone }) => phone !== '');
  const contactsWithEmail = contacts.filter(({ email }) => email !== '');
  return (
    // On a narrow phone the label sits above the buttons, so that both parties share one row.
    <View className="gap-1.5 min-[380px]:flex-row min-[380px]:items-center">
      <Text variant="caption" color="muted">
        {party}
      </Text>
      <View className="flex-row gap-1.5">
        {hasDialler && contactsWithPhone.length > 0 && (
          <IconButton
            icon="call-outline"
            label={`Call ${party.toLowerCase()}`}
            background="primary-soft"
            onPress={() => callContact(contactsWithPhone)}
          />
        )}
        {contactsWithEmail.length > 0 && (
          <IconButton
            icon="mail-outline"
            label={`Email ${party.toLowerCase()}`}
            background="primary-soft"
            onPress={() => emailContacts(contactsWithEmail)}
          />
        )}
      </View>
    </View>
  );
}
