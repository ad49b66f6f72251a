import { useEffect, useState } from 'react';
import { secretStores } from '../../platform/secret-stores';

export interface PendingSignUp {
  challengeId: string;
  email: string;
}

/** The sign-up that awaits its code. It is stored, because fetching the code can reload the page or end the app. */
export function usePendingSignUp(
  side: string,
): [PendingSignUp | null, (pending: PendingSignUp | null) => Promise<void>] {
  const storageKey = `pending-sign-up-${side}`;
  const [pending, setPending] = useState<PendingSignUp | null>(null);
  useEffect(() => {
    void secretStores.persistent
      .getItem(storageKey)
      .then((json) => setPending(JSON.parse(json ?? 'null') as PendingSignUp | null));
  }, [storageKey]);

  function savePending(next: PendingSignUp | null): Promise<void> {
    setPending(next);
    return next
      ? secretStores.persistent.setItem(storageKey, JSON.stringify(next))
      : secretStores.persistent.removeItem(storageKey);
  }

  return [pending, savePending];
}
