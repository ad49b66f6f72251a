import { z } from 'zod';
import { createRequiredTextSchema } from './fields';
import { findStateCode } from './us-states';

/** A state's code or name, normalized to the two-letter code. */
export const stateSchema = z
  .string()
  .max(40)
  .overwrite((text) => findStateCode(text) ?? '')
  .min(1, 'Choose a state.');

/** A ZIP or ZIP+4, with the hyphen restored. */
export const zipSchema = z
  .string()
  .max(20)
  .trim()
  .overwrite((text) => text.replace(/^(\d{5})[\s\-–]*(\d{4})$/, '$1-$2'))
  .regex(/^\d{5}(-\d{4})?$/, 'Enter a 5-digit ZIP code.');

export const addressInputSchema = z.object({
  street: createRequiredTextSchema(120, 'Enter the street address.'),
  city: createRequiredTextSchema(60, 'Enter the city.'),
  state: stateSchema,
  zip: zipSchema,
});

export const addressSchema = z.object({ street: z.string(), city: z.string(), state: z.string(), zip: z.string() });

export type Address = z.infer<typeof addressSchema>;

/** Copies the address out of a wider row. */
export function pickAddress({ street, city, state, zip }: Address): Address {
  return { street, city, state, zip };
}

export function formatAddress({ street, city, state, zip }: Address): string {
  return `${street}, ${city}, ${state} ${zip}`;
}
