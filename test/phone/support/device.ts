import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

export interface Permission {
  status: 'undetermined' | 'granted' | 'denied';
  /** What the user answers when prompted. */
  answer: 'granted' | 'denied';
  promptCount: number;
}

export interface DeviceFile {
  name: string;
  content: Uint8Array;
}

function createPermission(): Permission {
  return { status: 'undetermined', answer: 'granted', promptCount: 0 };
}

/** The state behind the mocked native modules. It outlasts a restart of the app. */
export class Device {
  readonly secureStore = new Map<string, string>();
  readonly sqliteStore = new Map<string, string>();
  readonly pushToken = `ExponentPushToken[${randomUUID()}]`;
  readonly pushPermission = createPermission();
  readonly locationPermission = createPermission();
  /** Such as `GET /api/me`. */
  readonly requestLines: string[] = [];
  readonly sharedFiles: DeviceFile[] = [];
  /** Carries the operating system's events to the running app. */
  readonly events = new EventEmitter().setMaxListeners(0);

  authSessionCount = 0;
  isOnline = true;
  isRegisteredForPush = false;
  isSecureStoreReadable = true;
  lastNotificationResponse: object | null = null;
  /** Null while location services are off. */
  coordinates: { latitude: number; longitude: number } | null = null;
  /** The outcome of the next camera, photo or PDF picker. */
  pickerResult: DeviceFile[] | 'cancelled' | 'denied' = 'cancelled';
  consentDecision: 'allow' | 'deny' | 'close' = 'allow';

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.events.emit('connectionChange');
  }

  setAppState(state: 'active' | 'background') {
    this.events.emit('appStateChange', state);
  }

  openLink(url: string) {
    this.events.emit('url', { url });
  }

  tapPush(data: unknown) {
    this.lastNotificationResponse = { notification: { request: { content: { data } } } };
    this.events.emit('notificationResponse', this.lastNotificationResponse);
  }

  addListener(eventName: string, listener: () => void) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }
}
