import { onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Suspense, lazy, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryCacheProvider } from '../core/query-cache';
import { restoreSession, useSessionStore } from '../core/session';
import { flushPendingSignOuts } from '../core/sign-out';
import { environment } from '../platform/environment';
import { Keyboard } from '../platform/keyboard';
import { subscribeToStorageChanges } from '../platform/storage-changes';
import { useOpenSheets } from '../ui/sheet';
import { ColorsContext, useSystemColors } from '../ui/theme';
import { ToastView } from '../ui/toast-view';
import { ErrorBoundary } from './error-boundary';
import { SignedOutApp } from './signed-out-app';

// One lazy chunk, because Metro loads code that two chunks share up front.
const SignedInApp = lazy(async () => ({ default: (await import('./signed-in-app')).SignedInApp }));

environment.setUp();

function CurrentAccount(): ReactNode {
  const { isRestored, session } = useSessionStore();
  if (!isRestored) return null;
  return (
    <QueryCacheProvider key={session?.token} session={session}>
      <Suspense>{session ? <SignedInApp session={session} /> : <SignedOutApp />}</Suspense>
    </QueryCacheProvider>
  );
}

function RootToast(): ReactNode {
  const hasOpenSheet = useOpenSheets(({ sheetIds }) => sheetIds.length > 0);
  return hasOpenSheet ? null : <ToastView />;
}

export function App(): ReactNode {
  const colors = useSystemColors();
  useEffect(() => {
    void restoreSession();
    return subscribeToStorageChanges(() => void restoreSession());
  }, []);
  useEffect(() => {
    void flushPendingSignOuts();
    return onlineManager.subscribe(() => void flushPendingSignOuts());
  }, []);

  return (
    <ColorsContext value={colors}>
      <SafeAreaProvider>
        <Keyboard.Provider>
          <View style={{ flex: 1, backgroundColor: colors.canvas }}>
            <StatusBar />
            <ErrorBoundary>
              <CurrentAccount />
            </ErrorBoundary>
            <RootToast />
          </View>
        </Keyboard.Provider>
      </SafeAreaProvider>
    </ColorsContext>
  );
}
