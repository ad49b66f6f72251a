/** The API under `npm run dev`. It restarts on every edit, and gets the stand-ins' addresses from main.ts. */
import { watchFile } from 'node:fs';
import { loadConfig } from '@dental-shifts/server/config';
import { startServer } from '@dental-shifts/server/server';
import { createServices } from '@dental-shifts/server/services/services';
import closeWithGrace from 'close-with-grace';
import { CLOCK_OFFSET_FILE, readDevTime } from './clock-offset';

const config = loadConfig();
const server = await startServer(config, createServices(config, { now: readDevTime }));
watchFile(CLOCK_OFFSET_FILE, { interval: 200 }, () => void server.enqueueSweeps());
closeWithGrace(server.stop);
