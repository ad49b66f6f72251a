import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToForeground(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Whether the calling screen is in front, in an app that is in the foreground. */
export function useIsInView(): boolean {
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}
