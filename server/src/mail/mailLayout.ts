import { html, PALETTES, type SafeHtml } from '@doorsill/domain';

const colors = PALETTES.light;

interface MailContent {
  heading: string;
  body: SafeHtml;
  footer: string;
}

/** Mail clients drop style sheets, SVG and web fonts, so this is a table with inline styles. */
export function renderMailLayout({ heading, body, footer }: MailContent): string {
  return html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${heading}</title>
</head>
<body style="margin: 0; padding: 20px 16px; background: ${colors.background}">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; table-layout: fixed; word-wrap: break-word; color: ${colors.foreground};
      font: 16px/24px Poppins, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <tr>
      <td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background: ${colors.header}">
        <div style="font-size: 22px; line-height: 30px; font-weight: 700;
          color: ${colors['on-header']}">Doorsill</div>
        <div style="width: 32px; height: 4px; border-radius: 2px; background: ${colors.credit}"></div>
      </td>
    </tr>
    <tr>
      <td style="padding: 24px; border: 1px solid ${colors.border}; border-top: 0;
        border-radius: 0 0 16px 16px; background: ${colors.surface}">
        <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 30px">${heading}</h1>
        ${body}
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 24px; font-size: 13px; line-height: 20px; color: ${colors.muted}">
        ${footer}
      </td>
    </tr>
  </table>
</body>
</html>`.markup;
}
