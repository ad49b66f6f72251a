import { getUserChannel } from '@dental-shifts/domain/channels';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager, onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { LiveConnection } from './live-connection';
import { refreshApiQueries } from './queries';

/** One command can send several frames, which need only one refresh. */
const REFRESH_DELAY_MS = 25;

const LiveConnectionContext = createContext<LiveConnection | null>(null);

function createConnection(token: string, queryClient: QueryClient): LiveConnection {
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  return new LiveConnection(token, () => {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(() => void refreshApiQueries(queryClient), REFRESH_DELAY_MS);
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
    // After a spell in the background or offline, a socket can look open although it is dead.
    const reconnectIf = (isActive: boolean): void => (isActive ? connection.reconnect() : undefined);
    const unsubscribers = [
      connection.subscribeToChannel(getUserChannel(userId)),
      focusManager.subscribe(reconnectIf),
      onlineManager.subscribe(reconnectIf),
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
