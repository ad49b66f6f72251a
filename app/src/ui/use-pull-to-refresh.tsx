import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../core/use-is-online';
import { useColors } from './theme';

/** Returns the `refreshControl` for a list or a scroll view. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);

  function handleRefresh(): void {
    setIsPulled(true);
    void refreshData().finally(() => setIsPulled(false));
  }

  return (
    <RefreshControl
      refreshing={isPulled && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
