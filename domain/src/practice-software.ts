import { z } from 'zod';
import { hasNoDuplicates } from './fields';

export const PRACTICE_SOFTWARE = [
  'Dentrix',
  'Dentrix Ascend',
  'Eaglesoft',
  'Open Dental',
  'Curve',
  'Denticon',
  'CareStack',
  'SoftDent',
  'Other',
] as const;

export const softwareListSchema = z
  .array(z.enum(PRACTICE_SOFTWARE))
  .max(PRACTICE_SOFTWARE.length)
  .refine(hasNoDuplicates, 'Choose each program once.');
