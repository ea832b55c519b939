const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A to Z, then AA, AB and so on. */
export function getSideLetter(sideIndex: number): string {
  const prefixIndex = Math.floor(sideIndex / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getSideLetter(prefixIndex);
  return prefix + ALPHABET.charAt(sideIndex % ALPHABET.length);
}
