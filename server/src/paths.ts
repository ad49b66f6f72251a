import { fileURLToPath } from 'node:url';

// This module runs from server/src, or bundled from server/dist, so the relative paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));
