import { type Palette, PALETTES } from '@doorsill/domain/src/brand/palette';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FONT_FAMILIES } from './src/theme/fontFamilies';

const COLOR_TOKENS = Object.keys(PALETTES.light);

function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, color])
  );
}

export default {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  // Components build these class names from a colour token or a tone.
  safelist: COLOR_TOKENS.flatMap((token) => [`text-${token}`, `bg-${token}`, `border-${token}`]),
  // Android falls back to the system font for a fontWeight, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--color-${token})`])),
    fontFamily: FONT_FAMILIES,
    fontSize: {
      title: ['28px', '36px'],
      heading: ['20px', '28px'],
      subheading: ['16px', '24px'],
      body: ['14px', '21px'],
      label: ['13px', '20px'],
      caption: ['12px', '18px'],
      // A line height misaligns the text of a single-line TextInput on iOS.
      input: '15px',
      code: '26px',
    },
    extend: {
      borderRadius: { input: '12px', card: '16px', sheet: '24px', header: '32px' },
    },
  },
  plugins: [
    plugin((api) =>
      api.addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      })
    ),
  ],
} satisfies Config;
