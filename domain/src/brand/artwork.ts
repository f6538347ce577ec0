import { PALETTES } from './palette';

/** SVG paths of the logo, in a square view box of `size` units. */
export const LOGO = {
  size: 64,
  house: {
    path: 'M32 10 53 27v18H39V31a2 2 0 0 0-2-2H27a2 2 0 0 0-2 2v14H11V27z',
    color: PALETTES.light.primary,
    strokeWidth: 2,
  },
  sill: { path: 'M22.5 49h19a2.5 2.5 0 0 1 0 5h-19a2.5 2.5 0 0 1 0-5z', color: '#10B981' },
} as const;

// The top-left corner of each building's pair of windows.
const WINDOW_ORIGINS = [
  [12, 54],
  [67, 28],
  [130, 60],
  [196, 17],
  [256, 44],
  [315, 26],
  [368, 52],
] as const;

function createWindowPath(x: number, y: number): string {
  return `M${x + 3} ${y}h4q3 0 3 3v6q0 3-3 3h-4q-3 0-3-3v-6q0-3 3-3z`;
}

/** SVG paths of the header's row of houses. The view box tiles horizontally. */
export const ROOFLINE = {
  width: 408,
  height: 90,
  buildingsPath:
    'M0 90V42l26-16 26 16v48zM56 90V18L80 2l24 16v72zM108 90V48l35-20 35 20v42zM182 90V8h54v82z' +
    'M240 90V32l30-20 30 20v58zM304 90V14l24-14 24 14v76zM356 90V42l25-15 23 15v48z',
  windowsPath: WINDOW_ORIGINS.map(
    ([x, y]) => createWindowPath(x, y) + createWindowPath(x + 17, y)
  ).join(''),
  windowOpacity: 0.14,
} as const;
