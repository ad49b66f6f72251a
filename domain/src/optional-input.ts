import { z } from 'zod';

/** Makes a typed field optional: blank text becomes null. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** "8", "8 years" or "10+". */
export const yearsInput = z.string().transform((text) => Number(text.replace(/\+?\s?(y|yrs?|years?)?\.?\s*$/i, '')));
