import { loadConfig, type Settings } from '@dental-shifts/server/config';
import { startServer } from '@dental-shifts/server/server';
import { createServices } from '@dental-shifts/server/services/services';
import type { TestServer } from './test-server';

/** Starts another server with the settings and clock of `server`. The caller stops it. */
export function startPeerServer(server: TestServer, overrides: Settings = {}) {
  const config = loadConfig({ ...server.settings, ...overrides });
  return startServer(config, createServices(config, server.clock));
}
