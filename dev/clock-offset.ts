/** How far the development clock runs ahead. It is kept in a file, so that a reload or restart does not rewind it. */
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_DIRECTORY } from './settings';

export const CLOCK_OFFSET_FILE = join(DATA_DIRECTORY, 'clock-offset-ms');

function readClockOffsetMs(): number {
  return existsSync(CLOCK_OFFSET_FILE) ? Number(readFileSync(CLOCK_OFFSET_FILE, 'utf8')) : 0;
}

export function readDevTime(): Date {
  return new Date(Date.now() + readClockOffsetMs());
}

/** Renames into place, so that the API process never reads a half-written file. */
export function advanceDevClock(durationMs: number): void {
  writeFileSync(`${CLOCK_OFFSET_FILE}.tmp`, String(readClockOffsetMs() + durationMs));
  renameSync(`${CLOCK_OFFSET_FILE}.tmp`, CLOCK_OFFSET_FILE);
}
