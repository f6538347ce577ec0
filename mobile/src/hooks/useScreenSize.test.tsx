import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsFooterSticky } from './useScreenSize';

it.each([
  [568, 1, true],
  [568, 2, false],
  [844, 1.5, true],
])('useIsFooterSticky at height %i and fontScale %d returns %s', (height, fontScale, expected) => {
  Dimensions.set({ window: { width: 320, height, scale: 2, fontScale } });

  const { result } = renderHook(useIsFooterSticky);

  expect(result.current).toBe(expected);
});
