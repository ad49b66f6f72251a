import { HOUR_MS } from '@dental-shifts/domain/duration';
import { useEffect, useState } from 'react';
import { secretStores } from '../../platform/secret-stores';

/** An older challenge is ignored, because the device may have another user by then. */
const RESUME_TIMEOUT_MS = 12 * HOUR_MS;

export interface PendingChallenge {
  challengeId: string;
  /** Where the code was sent, in words for the user. */
  destination: string;
}

interface StoredChallenge extends PendingChallenge {
  savedAtMs: number;
}

interface PendingChallengeState {
  challenge: PendingChallenge | null;
  saveChallenge: (challenge: PendingChallenge) => Promise<void>;
  clearChallenge: () => Promise<void>;
}

async function readChallenge(storageKey: string): Promise<PendingChallenge | null> {
  const stored = JSON.parse((await secretStores.persistent.getItem(storageKey)) ?? 'null') as StoredChallenge | null;
  return stored && Date.now() - stored.savedAtMs < RESUME_TIMEOUT_MS ? stored : null;
}

/** The challenge that awaits its code. It is stored, because fetching the code can reload the page or end the app. */
export function usePendingChallenge(purpose: string): PendingChallengeState {
  const storageKey = `pending-${purpose}`;
  const [challenge, setChallenge] = useState<PendingChallenge | null>(null);
  useEffect(() => void readChallenge(storageKey).then(setChallenge), [storageKey]);

  return {
    challenge,
    saveChallenge(newChallenge) {
      setChallenge(newChallenge);
      return secretStores.persistent.setItem(storageKey, JSON.stringify({ ...newChallenge, savedAtMs: Date.now() }));
    },
    clearChallenge() {
      setChallenge(null);
      return secretStores.persistent.removeItem(storageKey);
    },
  };
}
