/** In points (1/72 inch). */
export const PAPER_DIMENSIONS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} as const;

export type PaperSize = keyof typeof PAPER_DIMENSIONS;

export const PAGE_MARGIN_POINTS = 48;

// The regions whose paper size in Unicode CLDR is US Letter.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4';
}
