import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { exitWithError } from './core/terminal';
import { startServer } from './server';
import { systemClock } from './services/clock';
import { createServices } from './services/services';

/** Below the 30 s after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const config = loadConfig();
  const server = await startServer(config, createServices(config, systemClock));
  const { log } = server.context;

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: log }, async ({ signal, err: error }) => {
    if (error) log.fatal({ err: error }, 'shutting down after an uncaught error');
    else log.info({ signal }, 'shutting down');
    await server.stop();
  });
}

await runServer().catch(exitWithError);
