import { html, PALETTES, SIGN_IN_CODE } from '@doorsill/domain';

import type { Mail } from '../mail/mailer';
import { renderMailLayout } from '../mail/mailLayout';

const colors = PALETTES.light;

const INSTRUCTION = `Enter this code in the Doorsill app. It works once, for the next ${SIGN_IN_CODE.lifetimeMinutes} minutes.`;
const FOOTER =
  'If you didn’t ask for a code, you can ignore this email. Nobody can sign in without it.';

export function renderSignInMail(email: string, code: string): Mail {
  const body = html`
    <p style="margin: 0 0 20px">${INSTRUCTION}</p>
    <div style="padding: 20px 0; border-radius: 12px; background: ${colors['primary-soft']};
      color: ${colors.primary}; font-size: 34px; line-height: 40px; font-weight: 700;
      letter-spacing: 8px; text-indent: 8px; text-align: center">${code}</div>`;
  return {
    to: email,
    subject: `${code} is your Doorsill sign-in code`,
    text: [`Your Doorsill sign-in code is ${code}`, INSTRUCTION, FOOTER].join('\n\n'),
    html: renderMailLayout({ heading: 'Your sign-in code', body, footer: FOOTER }),
  };
}
