import { compareStrings } from './collections';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII = /[\u0080-\uFFFF]/;

/** Removes case, accents and typographic quotes, so that `Łódź` matches `lodz`. */
export function foldText(text: string): string {
  const lowerCased = text.toLowerCase();
  if (!NON_ASCII.test(lowerCased)) return lowerCased;
  return lowerCased
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits a search query into folded terms, all of which a match must contain. */
export function splitSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}

export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitSearchTerms(query).every((term) => foldedText.includes(term));
}

/** Reduces a name to the form in which two spellings count as the same: no case, no spaces. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, '');
}

/** Orders named items alphabetically, ignoring case and accents. */
export function compareNames(left: { name: string }, right: { name: string }): number {
  return compareStrings(foldText(left.name), foldText(right.name));
}

/** Converts the full-width digits and signs of East Asian keyboards to ASCII. */
export function narrowFullWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'));
}
