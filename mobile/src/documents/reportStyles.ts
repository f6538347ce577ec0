import { PALETTES, SafeHtml, type Tone } from '@doorsill/domain';

const colors = PALETTES.light;

const TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'neutral'];
const TONE_RULES = TONES.map(
  (tone) => `.${tone} { background: ${colors[`${tone}-soft`]}; color: ${colors[tone]}; }`
);

export const REPORT_STYLES = new SafeHtml(`
  ${TONE_RULES.join('\n')}
  .notice { margin-top: 10px; padding: 10px 16px; border-radius: 8px; }
  .photo-page-link { display: block; width: fit-content; }
  .url {
    display: block;
    max-width: 100%;
    overflow: visible;
    fill: currentColor;
    font-family: Menlo, monospace;
    text-rendering: geometricPrecision;
  }

  .space { margin-top: 18px; }
  .space h2 { padding-bottom: 4px; border-bottom: 1px solid ${colors.border}; }
  .rating { display: inline-block; margin: 10px 20px 3px 0; }
  .chip {
    display: inline-block;
    margin-left: 6px;
    padding: 1px 11px;
    border-radius: 1em;
    font-size: 0.9em;
  }

  .photo-row {
    display: grid;
    grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
    gap: 10px;
    padding-top: 8px;
  }
  .thumbnail {
    position: relative;
    display: grid;
    place-items: center;
    aspect-ratio: 4 / 3;
    margin-bottom: 3px;
    border-radius: 4px;
    background: ${colors['neutral-soft']};
  }
  .thumbnail img { position: absolute; width: 100%; height: 100%; border-radius: inherit; object-fit: contain; }
  time { display: inline-block; }
  .pending { color: ${colors.warning}; }

  .tenant-comments { margin-top: 26px; }
  .writing-line { height: 32px; border-bottom: 1px dotted ${colors['input-border']}; }
  .tenant-comments + .signatures { padding-top: 0; border-top: none; }

  @media screen {
    .print-only { display: none; }
  }
  @media screen and (max-width: 480px) {
    .notice { padding: 10px 12px; }
    .finding { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 6px 8px; }
    .finding .unbreakable { display: contents; }
    .finding-text { grid-column: 1 / -1; }
  }
`);
