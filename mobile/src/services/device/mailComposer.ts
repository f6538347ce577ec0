import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import type { MailComposer } from './types';

export const mailComposer: MailComposer = {
  isAvailable: isAvailableAsync,

  async composeMail(draft, attachmentUris) {
    await composeAsync({ ...draft, attachments: attachmentUris });
  },

  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
