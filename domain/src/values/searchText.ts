// Letters that Unicode normalisation does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lower-cases `text` and removes accents, apostrophes and repeated white space. */
export function normaliseSearchText(text: string): string {
  return text
    .replace(/['‘’ʼ`´＇]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
