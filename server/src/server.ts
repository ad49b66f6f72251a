import type { Config } from './config';
import type { ServerContext } from './core/context';
import { connectDatabase } from './core/database';
import { createHttpServer } from './core/http-server';
import { startJobRunner } from './core/job-runner';
import { migrateDatabase } from './core/migrate';
import { registerRoutes } from './core/register-routes';
import { serveWebApp } from './core/web-app';
import { features } from './features';
import { WEB_BUILD_DIRECTORY } from './paths';
import { serveSockets } from './realtime/serve-sockets';
import type { Services } from './services/services';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Queues every sweep now instead of at its next scheduled time. */
  enqueueSweeps: () => Promise<void>;
  stop: () => Promise<void>;
}

/** The one way to start the server, for production, development and tests alike. */
export async function startServer(config: Config, services: Services): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);

  const http = await createHttpServer(config);
  const connections = connectDatabase(config, (error) => http.log.warn({ err: error }, 'database connection lost'));
  const context: ServerContext = { config, services, log: http.log, ...connections };
  await serveSockets(http, context);
  const jobRunner = await startJobRunner(context, features);
  registerRoutes(
    http,
    context,
    features.flatMap(({ routes }) => routes),
  );
  await serveWebApp(http, WEB_BUILD_DIRECTORY);
  const url = await http.listen({ host: config.HOST, port: config.PORT });

  async function stop(): Promise<void> {
    await http.close();
    await jobRunner.stop();
    await context.pool.end();
  }

  return { url, context, enqueueSweeps: jobRunner.enqueueSweeps, stop };
}
