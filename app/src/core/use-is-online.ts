import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const OFFLINE_MESSAGE = "You're offline";

function subscribeToConnection(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}
