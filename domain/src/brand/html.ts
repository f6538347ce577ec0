import escapeHtml from 'escape-html';

import { LOGO } from './artwork';

/** Markup that `html` inserts without escaping. Construct it directly only from constants. */
export class SafeHtml {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof SafeHtml) return value.markup;
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except `SafeHtml`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index])).join('')
  );
}

export function renderLogoSvg(sizePixels: number): SafeHtml {
  const { size, house, sill } = LOGO;
  return html`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="0 0 ${size} ${size}" aria-hidden="true">
    <path d="${house.path}" fill="${house.color}" stroke="${house.color}"
      stroke-width="${house.strokeWidth}" stroke-linejoin="round"/>
    <path d="${sill.path}" fill="${sill.color}"/>
  </svg>`;
}
