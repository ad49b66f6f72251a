import { getUserChannel } from '@dental-shifts/domain/channels';
import { messagingApi } from '@dental-shifts/domain/messaging/api';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager, onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { LiveConnection, type ChangeScope } from './live-connection';
import { refreshApiQueries } from './queries';

/** One command can send several frames, which need only one refresh. */
const REFRESH_DELAY_MS = 25;

const LiveConnectionContext = createContext<LiveConnection | null>(null);

function createConnection(token: string, queryClient: QueryClient): LiveConnection {
  const pendingScopes = new Set<ChangeScope>();

  function refreshPendingScopes(): void {
    void refreshApiQueries(queryClient, pendingScopes.has('all') ? undefined : messagingApi.listMessages);
    pendingScopes.clear();
  }

  return new LiveConnection(token, (scope) => {
    if (pendingScopes.size === 0) setTimeout(refreshPendingScopes, REFRESH_DELAY_MS);
    pendingScopes.add(scope);
  });
}

export function LiveUpdatesProvider({
  token,
  userId,
  children,
}: {
  token: string;
  userId: string;
  children: ReactNode;
}): ReactNode {
  const queryClient = useQueryClient();
  const [connection] = useState(() => createConnection(token, queryClient));

  useEffect(() => {
    const unsubscribers = [
      connection.subscribeToChannel(getUserChannel(userId)),
      focusManager.subscribe((isFocused) => isFocused && connection.reconnectIfSilent()),
      onlineManager.subscribe((isOnline) => isOnline && connection.reconnect()),
    ];
    connection.start();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      connection.stop();
    };
  }, [connection, userId]);

  return <LiveConnectionContext value={connection}>{children}</LiveConnectionContext>;
}

/** Subscribes while the calling screen is in front. */
export function useLiveChannel(channel: string): void {
  const connection = use(LiveConnectionContext);
  useFocusEffect(useCallback(() => connection?.subscribeToChannel(channel), [connection, channel]));
}
