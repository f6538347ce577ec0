import { type Palette, PALETTES } from '@doorsill/domain';
import { useColorScheme } from 'react-native';

/** Returns the colours of the system's colour scheme, for props that take no class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
