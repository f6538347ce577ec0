import { PALETTES, SafeHtml } from '@doorsill/domain';

import { PAGE_MARGIN_POINTS } from './paper';

const colors = PALETTES.light;
const FONT_FAMILY = "'Helvetica Neue', Roboto, Arial, sans-serif";

// WebKit ignores `break-after: avoid`, so a heading shares an `.unbreakable` block with its text.
// Only iOS supports `-webkit-touch-callout`; there the printer adapter sets the page margins.
export const DOCUMENT_STYLES = new SafeHtml(`
  @supports not (-webkit-touch-callout: none) {
    @page {
      margin: ${PAGE_MARGIN_POINTS}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        color: ${colors.muted};
        font: 10px ${FONT_FAMILY};
      }
    }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    background: ${colors.surface};
    color: ${colors.foreground};
    font: 13px/1.5 ${FONT_FAMILY};
    overflow-wrap: anywhere;
  }
  main { position: relative; }
  a { color: ${colors.primary}; text-decoration: none; }
  h1 { flex: 1; font-size: 25px; line-height: 1.2; }
  h2 { font-size: 1.2em; }
  .unbreakable { break-inside: avoid; }
  .multiline { white-space: pre-wrap; }
  .caption { color: ${colors.muted}; font-size: 0.82em; }
  .blank {
    display: inline-block;
    width: 14em;
    max-width: 100%;
    height: 1.6em;
    border-bottom: 1px solid;
    vertical-align: -0.2em;
  }

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding-bottom: 12px;
    border-bottom: 2px solid ${colors.primary};
  }
  .brand { display: flex; align-items: center; gap: 3px; color: ${colors.primary}; }

  .summary {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 20px;
    margin: 16px 0 12px;
    padding: 14px 16px;
    border-radius: 8px;
    background: ${colors.background};
  }
  .summary dd { font-weight: bold; }
  .summary dd + dt { margin-top: 0.9em; }

  .signatures { margin-top: 26px; padding-top: 16px; border-top: 1px solid ${colors.border}; }
  .signature { display: grid; grid-template-columns: 2fr 1fr; gap: 2.4em; margin-top: 52px; }
  .signature p { padding-top: 3px; border-top: 1px solid; }

  .watermark {
    position: absolute;
    inset: 0;
    overflow: hidden;
    color: ${colors.neutral}2B;
    font-size: 110px;
    font-weight: bold;
    line-height: 3.8;
    text-align: center;
    white-space: nowrap;
    pointer-events: none;
  }
  .watermark p { transform: rotate(-20deg); }

  @media screen {
    body { max-width: 720px; margin: auto; padding: 16px; }
  }
  @media screen and (max-width: 480px) {
    body { font-size: 12px; }
    h1 { font-size: 16px; }
    .summary { gap: 12px; margin-top: 12px; padding: 12px; }
    .watermark { font-size: 60px; line-height: 6; }
  }
`);
