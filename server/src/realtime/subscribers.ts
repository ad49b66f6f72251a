import type { ServerFrame } from '@dental-shifts/domain/channels';
import type { WebSocket } from '@fastify/websocket';
import type { Actor } from '../access/actor';

/** A client that falls this far behind is dropped. It reconnects and refetches. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Subscriber {
  socket: WebSocket;
  actor: Actor;
  channels: Set<string>;
}

/** An internal channel that holds the sockets of an office's members. */
export function getOfficeChannel(officeId: string): string {
  return `office.${officeId}`;
}

/** An internal channel that holds all of a user's sockets, whatever they subscribed to. */
export function getAccountChannel(userId: string): string {
  return `account.${userId}`;
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** This server's authenticated sockets, by channel. */
export class SubscriberIndex {
  private readonly subscribersByChannel = new Map<string, Set<Subscriber>>();

  addToChannel(subscriber: Subscriber, channel: string): void {
    const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
    this.subscribersByChannel.set(channel, subscribers.add(subscriber));
    subscriber.channels.add(channel);
  }

  removeFromChannel(subscriber: Subscriber, channel: string): void {
    const subscribers = this.subscribersByChannel.get(channel);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByChannel.delete(channel);
    subscriber.channels.delete(channel);
  }

  removeFromAllChannels(subscriber: Subscriber): void {
    for (const channel of subscriber.channels) this.removeFromChannel(subscriber, channel);
  }

  listSubscribers(channel: string): Subscriber[] {
    return [...(this.subscribersByChannel.get(channel) ?? [])];
  }

  isEmpty(): boolean {
    return this.subscribersByChannel.size === 0;
  }
}
