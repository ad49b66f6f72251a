import { createCipheriv, createDecipheriv, createHmac, hash, randomBytes } from 'node:crypto';
import type { Config } from '../config';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For values that cannot be guessed, such as tokens. */
export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** For guessable values, such as codes: without SECRET_KEY, a database dump allows no brute force. */
export function signText(config: Config, text: string): string {
  return createHmac('sha256', config.SECRET_KEY).update(text).digest('base64url');
}

function deriveEncryptionKey(config: Config): Buffer {
  return createHmac('sha256', 'encryption').update(config.SECRET_KEY).digest();
}

export function encryptText(config: Config, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(config), iv);
  return Buffer.concat([iv, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

export function decryptText(config: Config, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, 'base64url');
  const decipher = createDecipheriv(CIPHER, deriveEncryptionKey(config), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString('utf8');
}
