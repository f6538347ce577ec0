import { html, type Palette, PALETTES, renderLogoSvg, ROOFLINE, SafeHtml } from '@doorsill/domain';

export const FONT_WEIGHTS = [400, 600, 700] as const;

export function getFontFileName(weight: number): string {
  return `poppins-latin-${weight}-normal.woff2`;
}

function createSvgDataUrl(svg: SafeHtml): string {
  return `data:image/svg+xml,${encodeURIComponent(svg.markup)}`;
}

function renderFontFace(weight: number, publicUrl: string): SafeHtml {
  return html`@font-face { font-family: Poppins; font-weight: ${weight}; font-display: swap;
    src: url(${publicUrl}/fonts/${getFontFileName(weight)}); }`;
}

function renderThemeVariables(palette: Palette): string {
  const roofline = html`<svg xmlns="http://www.w3.org/2000/svg" width="${ROOFLINE.width}"
    height="${ROOFLINE.height}"><path d="${ROOFLINE.buildingsPath}" fill="${palette.roofline}"/>
    <path d="${ROOFLINE.windowsPath}" fill="${palette['on-header']}"
      opacity="${ROOFLINE.windowOpacity}"/></svg>`;
  const colors = Object.entries(palette).map(([token, color]) => `--${token}: ${color};`);
  return `:root { ${colors.join(' ')} --roofline-image: url("${createSvgDataUrl(roofline)}"); }`;
}

const STYLESHEET = new SafeHtml(`
  ${renderThemeVariables(PALETTES.light)}
  @media (prefers-color-scheme: dark) { ${renderThemeVariables(PALETTES.dark)} }
  * { box-sizing: border-box; margin: 0; }
  body { background: var(--background); color: var(--foreground); overflow-wrap: anywhere;
    font: 0.875rem/1.5 Poppins, system-ui, sans-serif; }
  header { padding: 40px 0 64px; border-radius: 0 0 32px 32px; color: var(--on-header);
    background: var(--header) var(--roofline-image) repeat-x left 50% bottom -22px; }
  header > *, main { max-width: 760px; margin: 0 auto; padding: 0 20px; }
  h1 { font-size: 1.75rem; line-height: 1.3; font-weight: 700; }
  h2 { font-size: 1rem; }
  h2, .brand { font-weight: 600; }
  main { display: grid; gap: 12px; padding-block: 16px 32px; }
  section { display: grid; gap: 8px; padding: 16px; border: 1px solid var(--border);
    border-radius: 16px; background: var(--surface); }
  section p, figcaption { color: var(--muted); }
  figcaption { margin-top: 4px; font-size: 0.75rem; }
  .photos { display: grid; grid-template-columns: repeat(2, 1fr); gap: 12px; }
  @media (min-width: 600px) { .photos { grid-template-columns: repeat(3, 1fr); } }
  .photos a { display: block; border-radius: 12px; }
  .photos a:active { opacity: 0.7; }
  img, .pending { width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; }
  img { display: block; object-fit: cover; background: var(--neutral-soft); }
  .pending { display: grid; place-items: center; font-size: 0.75rem; text-align: center;
    background: var(--warning-soft); color: var(--warning); }
`);

interface PageContent {
  publicUrl: string;
  title: string;
  subtitle: string;
  sections: SafeHtml[];
}

export function renderPage({ publicUrl, title, subtitle, sections }: PageContent): string {
  const fontFaces = FONT_WEIGHTS.map((weight) => renderFontFace(weight, publicUrl));
  return html`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${title} · Doorsill</title>
    <link rel="icon" href="${createSvgDataUrl(renderLogoSvg(32))}">
    <style>${fontFaces}${STYLESHEET}</style>
  </head>
  <body>
    <header>
      <p class="brand">Doorsill</p>
      <h1>${title}</h1>
      <p>${subtitle}</p>
    </header>
    <main>${sections}</main>
  </body>
</html>`.markup;
}
