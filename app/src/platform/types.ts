/** Each capability has a phone module, `name.ts`, and a browser module, `name.web.ts`. Both implement a type from here. */
import type { Coordinates } from '@dental-shifts/domain/distance';
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SecretStores {
  persistent: KeyValueStore;
  /** Lasts until the app or the browser tab is closed. */
  temporary: KeyValueStore;
}

export interface Environment {
  /** The server's origin. */
  apiUrl: string;
  /** Call once, before the first render. */
  setUp: () => void;
  /** Assumed where there is a mouse. Enter then sends a message or submits a form. */
  hasHardwareKeyboard: boolean;
}

export interface KeyboardComponents {
  Provider: ComponentType<PropsWithChildren>;
  /** Shrinks to stay above the on-screen keyboard. */
  AvoidingView: ComponentType<ViewProps>;
  /** Keeps the focused field visible. */
  ScrollView: ComponentType<ScrollViewProps>;
}

export interface PickedFile {
  name: string;
  content: Blob;
}

export interface FileSource {
  label: string;
  icon: 'camera' | 'image' | 'file';
  /** Resolves to no files when the user cancels, and rejects with a message for the user when access is denied. */
  pickFiles: (maxCount: number) => Promise<PickedFile[]>;
}

export type FileSources = Record<'documents' | 'screenshots', FileSource[]>;

export interface LocalFiles {
  /** Hands a downloaded file to the user. */
  saveDownload: (fileName: string, response: Response) => Promise<void>;
  /** Deletes the app's own copies of downloaded and picked documents. A browser keeps none. */
  deleteCachedCopies?: () => void;
}

export interface DeviceLocation {
  /** Shows no prompt. Null unless permission was granted earlier. */
  readIfPermitted: () => Promise<Coordinates | null>;
  /** Prompts if needed. Null when permission is denied or there is no fix. */
  requestLocation: () => Promise<Coordinates | null>;
}

export type PushPermission = 'granted' | 'denied' | 'unsupported';

export interface Push {
  /** Prompts only if the user has never answered. */
  ensurePermission: () => Promise<PushPermission>;
  getToken: () => Promise<string>;
  /** Stops pushes to this device without our server, and clears those on display. Android needs a network for it. */
  unregisterDevice: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (data: unknown) => void) => () => void;
}

export interface ConsentBrowser {
  returnTo: 'phone' | 'web';
  /** Whether a pending `openConsentPage` will return this link. Android also delivers it to the navigator. */
  isAwaitingLink?: (url: string) => boolean;
  /** Resolves to the return link's parameters, or to null when the result does not come back to this call. */
  openConsentPage: (consentUrl: string) => Promise<{ state?: string; code?: string } | null>;
}
