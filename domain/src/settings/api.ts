import { z } from 'zod';
import { defineEndpoint, noInput } from '../endpoint';

export const settingsApi = {
  getPublicSettings: defineEndpoint({
    method: 'GET',
    path: '/settings',
    summary: "Read the operator's settings that the app needs",
    access: 'public',
    input: noInput,
    output: z.object({
      termsUrl: z.string().nullable(),
      privacyUrl: z.string().nullable(),
      isSmsAvailable: z.boolean(),
    }),
  }),
};
