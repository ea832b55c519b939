import { randomInt } from 'node:crypto';
import type { ShareLink } from './share.schemas.js';

// 22 base-62 characters hold 130 bits. Messaging apps can read "-" and "_" as punctuation or markup.
const SHARE_ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const SHARE_ID_LENGTH = 22;
const SHARE_ID_PATTERN = new RegExp(`^[${SHARE_ID_ALPHABET}]{${SHARE_ID_LENGTH}}$`);

export function generateShareId(): string {
  const generateCharacter = () => SHARE_ID_ALPHABET.charAt(randomInt(SHARE_ID_ALPHABET.length));
  return Array.from({ length: SHARE_ID_LENGTH }, generateCharacter).join('');
}

export function isShareId(value: string): boolean {
  return SHARE_ID_PATTERN.test(value);
}

export function createShareLink(publicUrl: string, shareId: string): ShareLink {
  return { shareId, url: `${publicUrl}/s/${shareId}` };
}
