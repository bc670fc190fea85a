const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '⁄': '/',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** ASCII text, the usual case, can skip `normalize`, for which Hermes calls into the platform. */
export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export function splitSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns a test of whether folded text contains every word of `query`, in any order. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
  const words = splitSearchWords(query);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
