import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

/** An ISO 8601 instant in a response. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Free text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true })
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), "This contains a character that we can't save.");
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export function hasNoDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

/** A US number in any common notation, normalized to E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .overwrite((text) => text.replace(/[\s().+\-\u2010-\u2015\u202A-\u202E]/g, '').replace(/^1?(\d{10})$/, '+1$1'))
  .regex(/^\+1[2-9]\d{9}$/, 'Enter a 10-digit US phone number.');

/** A number in a query string, where it arrives as text. */
export const queryNumberSchema = z.coerce.number<number>();
