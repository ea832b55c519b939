/** Characters that a file system forbids, or that change the meaning of a file URI. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f<>:"/\\|?*%#[\]]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name that phones and Windows accept. `fallbackName` replaces an empty result. */
export function createCsvFileName(name: string, fallbackName: string): string {
  const baseName = name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || fallbackName}.csv`;
}
