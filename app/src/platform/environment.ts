import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Environment } from './types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("a phone build needs EXPO_PUBLIC_API_URL, the server's origin");

export const environment: Environment = {
  apiUrl,
  hasHardwareKeyboard: false,
  setUp() {
    // By default NetInfo probes a Google address.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityTest: () => Promise.resolve(true) });
    onlineManager.setEventListener((setOnline) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        setOnline(isConnected !== false && isInternetReachable !== false),
      ),
    );
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  },
};
