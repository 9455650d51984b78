/** Letters that Unicode does not decompose into an ASCII letter and a combining mark. */
const ASCII_BY_LETTER: Record<string, string | undefined> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Splits text into lowercase words without accents or punctuation. Other scripts are kept. */
export function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`´‘’ʻʼ]/g, '')
    .replace(/[^a-z]/g, character => ASCII_BY_LETTER[character] ?? character)
    .replace(/\bst[.\s-]+(?=\S)/g, 'saint ')
    .split(/[\s.,;:!?()"“”/_–—-]+/)
    .filter(Boolean);
}

/** Returns true if each of prefixes starts one of words. */
export function containsPrefixes(words: string[], prefixes: string[]): boolean {
  return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
}
