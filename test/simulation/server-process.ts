/** A real server whose clock is set by the parent process. It takes the start time as its argument. */
import { loadConfig } from '@dental-shifts/server/config';
import { startServer } from '@dental-shifts/server/server';
import { createServices } from '@dental-shifts/server/services/services';
import { createManualClock } from '../../dev/stand-ins/manual-clock';

const config = loadConfig();
const clock = createManualClock(process.argv[2]!);
const server = await startServer(config, createServices(config, clock));

process.on('message', (time: string) => {
  clock.setTime(time);
  server.enqueueSweeps().catch((error) => server.context.log.warn({ err: error }, 'sweeps were not enqueued'));
});
process.on('disconnect', () => process.exit());
process.send!(server.url);
