import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import { mailComposer } from './mailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const draft = { recipients: ['maya@example.com'], subject: 'Lease', body: 'Hello <Maya>,' };
const attachments = ['file:///cache/Lease.pdf', 'file:///cache/Report.pdf'];

describe('mailComposer', () => {
  it('is unavailable without a mail account', async () => {
    isAvailableAsync.mockResolvedValue(false);

    expect(await mailComposer.isAvailable()).toBe(false);
  });

  it('opens the composer with a plain-text draft and its attachments', async () => {
    await mailComposer.composeMail(draft, attachments);

    expect(composeAsync).toHaveBeenLastCalledWith({ ...draft, attachments });
  });

  it('resolves when the user cancels', async () => {
    composeAsync.mockResolvedValueOnce({ status: 'cancelled' });

    await expect(mailComposer.composeMail(draft, attachments)).resolves.toBeUndefined();
  });

  it('rejects when the mail app fails', async () => {
    composeAsync.mockRejectedValueOnce(new Error('Sending failed'));

    await expect(mailComposer.composeMail(draft, attachments)).rejects.toThrow('Sending failed');
  });

  it('shares a file with the PDF type of each platform', async () => {
    await mailComposer.sharePdf(attachments[0]);

    expect(shareAsync).toHaveBeenCalledWith(attachments[0], {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});
