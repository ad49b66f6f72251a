import { mkdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Keys are upload ids, never text from a user. */
export interface FileStore {
  writeFile: (key: string, content: Uint8Array) => Promise<void>;
  readFile: (key: string) => Promise<Uint8Array>;
  /** Succeeds when the file is already gone. */
  deleteFile: (key: string) => Promise<void>;
}

export function createDiskFileStore(directory: string): FileStore {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  return {
    writeFile: (key, content) => writeFile(join(directory, key), content, { mode: 0o600, flush: true }),
    readFile: (key) => readFile(join(directory, key)),
    deleteFile: (key) => rm(join(directory, key), { force: true }),
  };
}
