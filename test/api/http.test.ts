import { serializeError } from '@dental-shifts/server/core/logging';
import { features } from '@dental-shifts/server/features';
import { expect } from 'vitest';
import { sharedServerTest as test } from '../support/api-test';

test.for(['/api/settings', '/api/me', '/unknown'])(
  'the response to %s has security headers',
  async (path, { server }) => {
    const { headers } = await fetch(server.url + path);

    expect(headers.get('content-security-policy')).toContain("default-src 'none';script-src 'self';");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  },
);

test.for([
  ['truncated JSON', '{"email":', 'invalidInput'],
  ['empty', '', 'invalidInput'],
  ['null', 'null', 'invalidInput'],
  ['deeply nested', '['.repeat(30_000) + ']'.repeat(30_000), 'invalidInput'],
  ['a prototype override', '{"__proto__":{}}', 'invalidInput'],
  ['over 64 kB', JSON.stringify({ email: 'x'.repeat(65_536) }), 'tooLarge'],
])('a body that is %s is refused', async ([, body, expectedCode], { server }) => {
  const headers = { 'content-type': 'application/json' };

  const response = await fetch(`${server.url}/api/auth/sign-in`, { method: 'POST', headers, body });

  expect(await response.json()).toMatchObject({ code: expectedCode });
});

test.for(['/api/invite-links/%ED%A0%80', '/%00', '/api/calendar/callback?state=a&state=b'])(
  'the URL %s is refused',
  async (path, { server }) => {
    const response = await fetch(server.url + path);

    expect(await response.json()).toMatchObject({ code: 'invalidInput' });
  },
);

test('the OpenAPI document describes every endpoint', async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();

  const documentedSummaries = Object.values<object>(paths)
    .flatMap(Object.values)
    .map(({ summary }) => summary);
  const expectedSummaries = features.flatMap(({ routes }) => routes).map(({ endpoint }) => endpoint.summary);
  expect(documentedSummaries.sort()).toEqual(expectedSummaries.sort());
});

test.for([
  'INSERT INTO rate_limits (key) VALUES ($1), ($1)',
  'INSERT INTO rate_limits (key, points) VALUES ($1, NULL)',
  'SELECT $1::uuid',
])('the logged error of "%s" omits the value', async (statement, { server }) => {
  const error = await server.context.pool.query(statement, ['secret-value']).catch((error) => error);

  expect(error.message + error.detail).toContain('secret-value');
  expect(JSON.stringify(serializeError(error))).not.toContain('secret-value');
});
