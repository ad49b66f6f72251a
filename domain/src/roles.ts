import { z } from 'zod';

export const roleSchema = z.enum(['dentist', 'hygienist', 'assistant'], 'Choose a role.');

export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  dentist: 'Dentist',
  hygienist: 'Hygienist',
  assistant: 'Assistant',
};
