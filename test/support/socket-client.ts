import { once } from 'node:events';
import { SOCKET_PATH, type ClientFrame, type ServerFrame } from '@dental-shifts/domain/channels';
import { WebSocket } from 'ws';

const FRAME_TIMEOUT_MS = 20_000;

/** Opens the server's WebSocket, and sends the `authenticate` frame if `token` is given. Stopping the server closes it. */
export async function connectSocket(serverUrl: string, token?: string) {
  const webSocket = new WebSocket(serverUrl + SOCKET_PATH);
  const unreadFrames: ServerFrame[] = [];
  webSocket.on('message', (data: Buffer) => unreadFrames.push(JSON.parse(data.toString()) as ServerFrame));
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  function sendFrame(frame: ClientFrame) {
    webSocket.send(JSON.stringify(frame));
  }

  /** Removes and returns the oldest unread frame with one of `types`. Throws if the socket closes first. */
  async function waitForFrame<Type extends ServerFrame['type']>(...types: Type[]) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    for (;;) {
      const index = unreadFrames.findIndex((frame) => types.some((type) => type === frame.type));
      if (index >= 0) return unreadFrames.splice(index, 1)[0] as ServerFrame & { type: Type };
      if (webSocket.readyState === WebSocket.CLOSED)
        throw new Error(`socket closed with code=${await closeCode} before a frame of types=${types.join()}`);
      await Promise.race([once(webSocket, 'message', { signal }), closeCode]);
    }
  }

  if (token) sendFrame({ type: 'authenticate', token });
  return {
    /** For sending malformed frames and for closing. */
    webSocket,
    unreadFrames,
    sendFrame,
    waitForFrame,
    /** Returns the server's answer: `subscribed` or `refused`. */
    async subscribeToChannel(channel: string) {
      sendFrame({ type: 'subscribe', channel });
      const { type } = await waitForFrame('subscribed', 'refused');
      return type;
    },
    /** Returns the close code. */
    waitForClose: () => closeCode,
  };
}
