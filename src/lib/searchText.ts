/** Letters with a stroke or ligature, which Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss' };

/** Removes case and accents, for search. */
export function normalizeSearchText(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıß]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
