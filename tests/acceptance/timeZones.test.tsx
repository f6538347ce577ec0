/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { getSyncPage } from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { openApp } from '../support/app';
import { openDraft } from '../support/leases';

it.each([
  ['America/Los_Angeles', 480],
  ['Pacific/Auckland', -780],
])('keeps a start date of 1 March in %s', async (timeZone, expectedOffsetMinutes) => {
  globalThis.setTimeZone(timeZone);
  expect(new Date('2027-03-01').getTimezoneOffset()).toBe(expectedOffsetMinutes);
  const { account, phone } = await openDraft({ startDate: '2027-03-15', endDate: '2028-02-29' });
  await pressButton('Edit');

  await pressButton('Start: 15 Mar 2027');
  await pressButton('1 March 2027');
  await screen.findByLabelText('Start: 1 Mar 2027');
  await pressButton('Save draft');
  await openApp(phone);

  expect((await getSyncPage(account)).leases).toMatchObject([{ startDate: '2027-03-01' }]);
  expect(await screen.findByText('1 Mar 2027 – 29 Feb 2028')).toBeOnTheScreen();
});
