import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { startServer } from './server';
import { systemClock } from './services/clock';
import { createServices } from './services/services';

const config = loadConfig();
const server = await startServer(config, createServices(config, systemClock));
closeWithGrace(server.stop);
