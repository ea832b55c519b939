/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Returns `name`, or `name` with the first free suffix of " (2)", " (3)", within `maxLength`. */
export function createUniqueName(
  name: string,
  existingNames: ReadonlySet<string>,
  maxLength: number,
): string {
  let candidate = name;
  for (let copyNumber = 2; existingNames.has(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateText(name, maxLength - suffix.length) + suffix;
  }
  return candidate;
}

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
