import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import type { Environment } from './types';

// Otherwise Zod probes for `eval`, which the content security policy reports as a violation.
z.config({ jitless: true });

/** react-native-web presses only buttons on Space, but keyboard users expect it of these roles too. */
function pressOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (
    key !== ' ' ||
    !(target instanceof HTMLElement) ||
    !['checkbox', 'radio', 'switch', 'tab'].includes(target.role ?? '')
  )
    return;
  event.preventDefault();
  target.click();
}

export const environment: Environment = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  hasHardwareKeyboard: matchMedia('(hover: hover)').matches,
  setUp() {
    onlineManager.setOnline(navigator.onLine);
    document.fonts.add(new FontFace('Inter', `url("${interUrl}")`, { weight: '100 900', display: 'swap' }));
    document.addEventListener('keydown', pressOnSpace);
  },
};
