import { randomUUID } from 'node:crypto';
import { encodeRequest } from '@dental-shifts/domain/http';
import { supportApi } from '@dental-shifts/domain/support/api';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { createGuest } from '../support/credentials';
import type { TestServer } from '../support/test-server';

const TICKETS_PER_HOUR = 10;

/** Opens one guest ticket more than one IP address may, and returns the last status. */
async function exceedTicketLimit(server: TestServer, getForwardedFor: (index: number) => string) {
  const input = { subject: 'Help', body: 'Please', replyEmail: 'guest@example.com' };
  const statuses = [];
  for (let index = 0; index <= TICKETS_PER_HOUR; index++) {
    const credentials = { token: createGuest(server).guestToken, requestId: randomUUID() };
    const { path, ...request } = encodeRequest(supportApi.createTicket, input, credentials);
    request.headers['x-forwarded-for'] = getForwardedFor(index);
    statuses.push((await fetch(server.url + path, request)).status);
  }
  return statuses.at(-1);
}

describe('without TRUST_PROXY', () => {
  test.override({ settings: { RATE_LIMIT_MULTIPLIER: '1' } });

  test('X-Forwarded-For is ignored', async ({ server }) => {
    expect(await exceedTicketLimit(server, (index) => `192.0.2.${index}`)).toBe(429);
  });
});

describe('behind a trusted proxy', () => {
  test.override({ settings: { RATE_LIMIT_MULTIPLIER: '1', TRUST_PROXY: '127.0.0.0/8, ::1' } });

  test('each client has its own limit', async ({ server }) => {
    expect(await exceedTicketLimit(server, (index) => `192.0.2.${index}`)).toBe(200);
  });

  test('only the address that the proxy appended counts', async ({ server }) => {
    expect(await exceedTicketLimit(server, (index) => `192.0.2.${index}, 198.51.100.1`)).toBe(429);
  });
});
