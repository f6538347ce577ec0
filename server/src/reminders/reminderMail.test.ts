import { buildContact, buildProperty } from '@doorsill/domain/src/testing/factories';
import { describe, expect, it } from 'vitest';

import { renderReminderMail } from './reminderMail';

function renderMail(overrides = {}) {
  return renderReminderMail({
    leaseId: 'lease-1',
    recipient: 'sam@example.com',
    property: buildProperty(),
    tenants: [buildContact(), buildContact({ name: 'Leo Park', phone: '', email: '' })],
    endDate: '2028-02-29',
    daysLeft: 20,
    ...overrides,
  });
}

describe.each(['text', 'html'])('the %s part', (part) => {
  it.each([
    'Elm House',
    '14 Elm Street, Portland, OR 97205',
    'Maya Chen',
    '+1 555 010 0142',
    'maya@example.com',
    'Leo Park',
    '29 February 2028',
    '20 days',
  ])('contains %s', (expectedText) => {
    expect(renderMail()[part]).toContain(expectedText);
  });
});

it.each([
  [0, 'The lease for Elm House ends today'],
  [1, 'The lease for Elm House ends in 1 day'],
])('has for daysLeft %i the subject "%s"', (daysLeft, expectedSubject) => {
  expect(renderMail({ daysLeft }).subject).toBe(expectedSubject);
});

it.each([
  ['text', "Zoë O'Brien & 李 <Jr>"],
  ['html', 'Zoë O&#39;Brien &amp; 李 &lt;Jr&gt;'],
])('shows a name with markup characters as typed in the %s part', (part, expectedText) => {
  const tenants = [buildContact({ name: "Zoë O'Brien & 李 <Jr>" })];

  expect(renderMail({ tenants })[part]).toContain(expectedText);
});

it('links only the contact details that exist', () => {
  expect(renderMail().html.match(/href="[^"]*"/g)).toEqual([
    'href="tel:+15550100142"',
    'href="mailto:maya@example.com"',
  ]);
});
