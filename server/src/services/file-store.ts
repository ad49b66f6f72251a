import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Keys are upload ids, never text from a user. */
export interface FileStore {
  writeFile: (key: string, content: Uint8Array) => Promise<void>;
  readFile: (key: string) => Promise<Uint8Array>;
  /** Succeeds when the file is already gone. */
  deleteFile: (key: string) => Promise<void>;
}

export function createDiskFileStore(directory: string): FileStore {
  return {
    async writeFile(key, content) {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(join(directory, key), content, { mode: 0o600, flush: true });
    },
    readFile: (key) => readFile(join(directory, key)),
    deleteFile: (key) => rm(join(directory, key), { force: true }),
  };
}
