import { html, type SafeHtml } from '@doorsill/domain';

const FONT_SIZE = 12;
const LINE_HEIGHT = 16;
// A character of each platform's monospace font is at most 0.61 em wide.
const CHARACTER_WIDTH = 0.61 * FONT_SIZE;

/**
 * Renders `url` on one line that shrinks to fit its container. A PDF from iOS can lack link
 * annotations, and PDF readers detect a URL in the text only if it is unbroken. It is SVG text
 * because Android's WebView enlarges HTML text to a minimum of 8 pixels.
 */
export function renderPrintedUrl(url: string): SafeHtml {
  const width = Math.ceil(url.length * CHARACTER_WIDTH);
  return html`<svg class="url" width="${width}" viewBox="0 0 ${width} ${LINE_HEIGHT}">
    <text y="${FONT_SIZE}" font-size="${FONT_SIZE}">${url}</text>
  </svg>`;
}
