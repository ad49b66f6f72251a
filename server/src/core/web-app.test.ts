import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fastify } from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import { handleError } from './handle-error';
import { serveWebApp } from './web-app';

const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const http = fastify().setErrorHandler(handleError);

beforeAll(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'dental-shifts-web-'));
  for (const name of ['index.html', BUNDLE_NAME, `${BUNDLE_NAME}.br`, `${BUNDLE_NAME}.gz`])
    await writeFile(join(directory, name), name);
  await serveWebApp(http, directory);
  return () => rm(directory, { recursive: true });
});

test.for([
  ['gzip, deflate, br', `${BUNDLE_NAME}.br`],
  ['gzip', `${BUNDLE_NAME}.gz`],
  ['identity', BUNDLE_NAME],
])('a client that accepts "%s" gets %s', async ([encodings, expectedFile]) => {
  const response = await http.inject({ url: `/${BUNDLE_NAME}`, headers: { 'accept-encoding': encodings } });

  expect(response.body).toBe(expectedFile);
});

test('a file with a content hash is immutable', async () => {
  expect((await http.inject(`/${BUNDLE_NAME}`)).headers['cache-control']).toContain('immutable');
});

test.for(['/', '/shifts/1'])('the page %s is index.html, which browsers must revalidate', async (url) => {
  const response = await http.inject({ url, headers: { accept: 'text/html', 'accept-encoding': 'gzip, br' } });

  expect(response).toMatchObject({ statusCode: 200, body: 'index.html', headers: { 'cache-control': 'no-cache' } });
});

test.for([
  ['/removed-bundle.js', '*/*'],
  ['/api/unknown', 'text/html'],
])('%s is not found', async ([url, accept]) => {
  expect((await http.inject({ url, headers: { accept } })).statusCode).toBe(404);
});
