import {
  UNAUTHENTICATED_CLOSE_CODE,
  clientFrameSchema,
  getConversationChannel,
  getUserChannel,
  type ClientFrame,
} from '@dental-shifts/domain/channels';
import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { idSchema } from '@dental-shifts/domain/fields';
import type { WebSocket } from '@fastify/websocket';
import type { Actor } from '../access/actor';
import { authenticateToken } from '../access/authenticate';
import { isConversationVisible } from '../access/conversations';
import type { ServerContext } from '../core/context';
import { getAccountChannel, getOfficeChannel, sendFrame, type Subscriber, type SubscriberIndex } from './subscribers';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_FRAMES_PER_MINUTE = 120;
const MAX_CONVERSATION_COUNT = 20;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
export const TRY_AGAIN_CLOSE_CODE = 1013;

function parseFrame(data: Buffer): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

async function findActiveActor(server: ServerContext, frame: ClientFrame): Promise<Actor | null> {
  const actor = frame.type === 'authenticate' ? await authenticateToken(server, frame.token) : null;
  return actor?.isSuspended ? null : actor;
}

async function isChannelAllowed(
  { db }: ServerContext,
  { actor, channels }: Subscriber,
  channel: string,
): Promise<boolean> {
  if (channel === getUserChannel(actor.userId)) return true;

  const { data: conversationId } = idSchema.safeParse(channel.split('.')[1]);
  if (!conversationId || channel !== getConversationChannel(conversationId)) return false;
  const otherConversations = [...channels].filter((name) => name.startsWith('conv.') && name !== channel);
  if (otherConversations.length >= MAX_CONVERSATION_COUNT) return false;

  const conversation = await db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .where(isConversationVisible(actor))
    .executeTakeFirst();
  return conversation !== undefined;
}

/** Returns a function that counts a frame and tells whether the socket is over its rate limit. */
function createFrameCounter(): () => boolean {
  let windowStartMs = 0;
  let frameCount = 0;
  return () => {
    if (Date.now() - windowStartMs > MINUTE_MS) [windowStartMs, frameCount] = [Date.now(), 0];
    return ++frameCount > MAX_FRAMES_PER_MINUTE;
  };
}

export function handleSocket(server: ServerContext, index: SubscriberIndex, socket: WebSocket): void {
  let subscriber: Subscriber | null = null;
  const authenticationTimer = setTimeout(() => socket.close(UNAUTHENTICATED_CLOSE_CODE), AUTHENTICATION_TIMEOUT_MS);
  const isOverRateLimit = createFrameCounter();

  async function authenticateSocket(frame: ClientFrame): Promise<void> {
    const actor = await findActiveActor(server, frame);
    if (!actor) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
    clearTimeout(authenticationTimer);
    subscriber = { socket, actor, channels: new Set() };
    index.addToChannel(subscriber, getAccountChannel(actor.userId));
    if (actor.officeId) index.addToChannel(subscriber, getOfficeChannel(actor.officeId));

    // A revocation that committed during the first check found no subscriber to close.
    if (!(await findActiveActor(server, frame))) socket.close(UNAUTHENTICATED_CLOSE_CODE);
  }

  async function handleFrame(frame: ClientFrame): Promise<void> {
    if (!subscriber) return authenticateSocket(frame);
    if (frame.type === 'authenticate') return socket.close(POLICY_VIOLATION_CLOSE_CODE);
    if (frame.type === 'unsubscribe') return index.removeFromChannel(subscriber, frame.channel);

    const isAllowed = await isChannelAllowed(server, subscriber, frame.channel);
    if (isAllowed) index.addToChannel(subscriber, frame.channel);
    sendFrame(socket, { type: isAllowed ? 'subscribed' : 'refused', channel: frame.channel });
  }

  // Steps run one after another, so that a subscription follows its authentication, and the cleanup follows both.
  let lastStep = Promise.resolve();
  function enqueueStep(step: () => Promise<void> | void): void {
    lastStep = lastStep.then(step).catch((error: unknown) => {
      server.log.error({ err: error }, 'handling a socket frame failed');
      socket.close(TRY_AGAIN_CLOSE_CODE);
    });
  }

  socket.on('message', (data: Buffer) => {
    const frame = parseFrame(data);
    if (!frame || isOverRateLimit()) socket.close(POLICY_VIOLATION_CLOSE_CODE);
    else enqueueStep(() => handleFrame(frame));
  });
  socket.on('close', () => {
    clearTimeout(authenticationTimer);
    enqueueStep(() => {
      if (subscriber) index.removeFromAllChannels(subscriber);
    });
  });
}
