import { APP_ORIGIN, backend, server } from '../backend';
import type { Device } from '../device';

function toLoopbackUrl(url: string) {
  const { host, pathname, search } = new URL(url);
  if (host !== new URL(APP_ORIGIN).host) throw new Error(`url=${url} is outside APP_ORIGIN`);
  return server.url + pathname + search;
}

/** The native half of `expo/fetch`. Its JavaScript half, which encodes request bodies, is the real one. */
function createFetchModule(device: Device) {
  class NativeResponse extends globalThis.expo.SharedObject {
    nodeResponse!: Response;

    get status() {
      return this.nodeResponse.status;
    }
    get _rawHeaders() {
      return [...this.nodeResponse.headers];
    }
    text() {
      return this.nodeResponse.text();
    }
    arrayBuffer() {
      return this.nodeResponse.arrayBuffer();
    }
  }

  class NativeRequest {
    private isCancelled = false;

    constructor(private readonly response: NativeResponse) {}

    async start(url: string, { method, headers }: RequestInit, body: Uint8Array<ArrayBuffer> | null) {
      if (!device.isOnline) throw new Error('the device is offline');
      device.requestLines.push(`${method} ${url.replace(APP_ORIGIN, '')}`);
      this.response.nodeResponse = await backend.fetch(toLoopbackUrl(url), { method, headers, body });
      if (this.isCancelled) throw new Error('the request was cancelled');
    }
    cancel() {
      this.isCancelled = true;
    }
  }

  return { NativeRequest, NativeResponse };
}

function createWebSocketClass(device: Device) {
  return class extends backend.WebSocket {
    constructor(url: string) {
      super(toLoopbackUrl(url));
      // Unlike a phone's socket, this one throws an error that has no listener.
      this.on('error', () => undefined);
      if (!device.isOnline) this.terminate();
    }
  };
}

export function mockNetwork(device: Device) {
  globalThis.expo.modules.ExpoFetchModule = createFetchModule(device);
  Object.assign(globalThis, { WebSocket: createWebSocketClass(device) });

  jest.doMock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener(listener: (state: object) => void) {
      const reportState = () => listener({ isConnected: device.isOnline, isInternetReachable: device.isOnline });
      // As in the library, the first report is asynchronous.
      setTimeout(reportState);
      return device.addListener('connectionChange', reportState).remove;
    },
  }));
}
