export const CODE_LENGTH = 6;

const COMPLETE_CODE = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the digits of the code field. Pasted text that holds a whole code replaces them all. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = COMPLETE_CODE.exec(appendedText)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
