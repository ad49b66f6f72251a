import { create } from 'zustand';

/** Carries the typed email from Sign in to Reset password. A route parameter would put it in the URL. */
export const useResetEmailStore = create(() => ({ email: '' }));
