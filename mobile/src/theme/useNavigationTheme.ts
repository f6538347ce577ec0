import { PALETTES } from '@doorsill/domain';
import type { Theme } from '@react-navigation/native';

import { FONT_FAMILIES } from './fontFamilies';
import { usePalette } from './usePalette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: palette === PALETTES.dark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.foreground,
      border: palette.border,
      notification: palette.danger,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}
