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
