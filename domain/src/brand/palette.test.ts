import { describe, expect, it } from 'vitest';

import { PALETTES } from './palette';

const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];

const TEXT_COLOR_PAIRS = [
  ...['foreground', 'muted', ...TONES].flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}-soft`],
    ['foreground', `${tone}-soft`],
    ['muted', `${tone}-soft`],
  ]),
  ['on-header', 'header'],
  ['on-header', 'roofline'],
  ['on-primary', 'primary'],
  ['on-credit', 'credit'],
];

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  it.each(TEXT_COLOR_PAIRS)(
    'has a contrast of at least 4.5 for %s on %s',
    (textToken, backgroundToken) => {
      expect(getContrastRatio(palette[textToken], palette[backgroundToken])).toBeGreaterThanOrEqual(
        4.5
      );
    }
  );

  it('has a contrast of at least 3 for input-border on surface', () => {
    expect(getContrastRatio(palette['input-border'], palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
