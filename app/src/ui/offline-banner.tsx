import type { ReactNode } from 'react';
import { OFFLINE_MESSAGE, useIsOnline } from '../core/use-is-online';
import { Notice } from './notice';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Notice tone="warning" icon="offline">
      {OFFLINE_MESSAGE}. You can read what was saved, but not make changes.
    </Notice>
  );
}
