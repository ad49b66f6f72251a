import { z } from 'zod';

export const CODE_LIFETIME_MINUTES = 10;
export const CODE_MAX_ATTEMPTS = 5;
export const CODE_RESEND_DELAY_SECONDS = 60;

export const MIN_PASSWORD_LENGTH = 8;
/** BCrypt ignores every byte after the 72nd. */
const MAX_PASSWORD_BYTES = 72;

/** A password to compare with the stored one. NFC makes accents typed on different keyboards equal. */
export const passwordSchema = z
  .string()
  .min(1, { error: 'Enter your password.', abort: true })
  .normalize('NFC')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `That password is too long. Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const codeSchema = z
  .string()
  .max(40)
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');
