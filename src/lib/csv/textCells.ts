const FORMULA_PREFIX = /^[=+\-@\t']/;
/** Text that a spreadsheet would rewrite as a number, date or time: 007, 1.10, 3-4, 2E5. */
const NUMBER_LIKE = /^\d[\d.,:/%eE+-]*$/;
/** A spreadsheet writes such an integer back unchanged. */
const PLAIN_INTEGER = /^[1-9]\d{0,10}$/;

/** Line breaks, no-break spaces and every control character except the tab. */
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000a-\u001f\u00a0\u200b\u202f]+/g;

/** Replaces invisible characters with a space, so that names that look equal are equal. */
export function normalizeName(name: string): string {
  return name.replace(INVISIBLE_CHARACTERS, ' ').trim();
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or rewrite. */
export function escapeText(text: string): string {
  const isRewritten = NUMBER_LIKE.test(text) && !PLAIN_INTEGER.test(text);
  return FORMULA_PREFIX.test(text) || isRewritten ? `'${text}` : text;
}

/** Reverses `escapeText`. An apostrophe that it would not have added, as in '90s den, is text. */
export function unescapeText(cell: string): string {
  const text = cell.slice(1);
  const isEscaped = cell.startsWith("'") && (FORMULA_PREFIX.test(text) || NUMBER_LIKE.test(text));
  return isEscaped ? text : cell;
}
