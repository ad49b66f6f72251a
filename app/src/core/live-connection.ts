import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  UNAUTHENTICATED_CLOSE_CODE,
  type ClientFrame,
  type ServerFrame,
} from '@dental-shifts/domain/channels';
import { environment } from '../platform/environment';
import { POLL_INTERVAL_MS } from './queries';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** What may be out of date. */
export type ChangeScope = 'messages' | 'all';

function getChangeScope(frame: ServerFrame): ChangeScope | null {
  switch (frame.type) {
    case 'heartbeat':
      return null;
    case 'message':
      return 'messages';
    case 'subscribed':
      // Catches up on what happened before the subscription. The user's channel also reports every new message.
      return frame.channel.startsWith('user.') ? 'all' : null;
    default:
      return 'all';
  }
}

/** The socket to the server. It calls `onChange` whenever the screen may be out of date, and polls while disconnected. */
export class LiveConnection {
  private readonly channels = new Set<string>();
  private socket: WebSocket | null = null;
  private isLive = false;
  private lastFrameAtMs = 0;
  private failureCount = 0;
  /** Waits for the next frame while a socket exists, and for the next attempt otherwise. */
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private pollTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly token: string,
    private readonly onChange: (scope: ChangeScope) => void,
  ) {}

  start(): void {
    this.pollTimer = setInterval(() => {
      if (!this.isLive) this.onChange('all');
    }, POLL_INTERVAL_MS);
    this.reconnect();
  }

  stop(): void {
    clearInterval(this.pollTimer);
    this.closeSocket();
  }

  /** Returns the function that unsubscribes. */
  subscribeToChannel(channel: string): () => void {
    this.channels.add(channel);
    this.sendFrame({ type: 'subscribe', channel });
    return () => {
      this.channels.delete(channel);
      this.sendFrame({ type: 'unsubscribe', channel });
    };
  }

  /** Timers stop in the background, so on return a socket can look open although it missed its heartbeat. */
  reconnectIfSilent(): void {
    if (!this.isLive || Date.now() - this.lastFrameAtMs > HEARTBEAT_INTERVAL_MS) this.reconnect();
  }

  reconnect(): void {
    this.closeSocket();
    this.socket = new WebSocket(environment.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }: MessageEvent<string>) => this.handleFrame(JSON.parse(data) as ServerFrame);
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
  }

  private handleOpen(): void {
    this.sendFrame({ type: 'authenticate', token: this.token });
    for (const channel of this.channels) this.sendFrame({ type: 'subscribe', channel });
  }

  private handleFrame(frame: ServerFrame): void {
    this.isLive = true;
    this.failureCount = 0;
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
    this.lastFrameAtMs = Date.now();
    const scope = getChangeScope(frame);
    if (scope) this.onChange(scope);
  }

  private handleClose(code: number): void {
    this.isLive = false;
    // The refetch finds out whether the session ended or the account was suspended.
    if (code === UNAUTHENTICATED_CLOSE_CODE) this.onChange('all');
    const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++);
    // The jitter keeps a restarted server's clients from all returning at once.
    this.scheduleReconnect(delayMs * (1 + Math.random()));
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.reconnect(), delayMs);
  }

  private sendFrame(frame: ClientFrame): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
    this.socket?.close();
    this.socket = null;
    this.isLive = false;
  }
}
