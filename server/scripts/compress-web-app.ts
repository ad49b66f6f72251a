/** Writes a .br and a .gz file beside each text file of the web export, so that the server compresses nothing. */
import { existsSync } from 'node:fs';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { WEB_BUILD_DIRECTORY } from '../src/paths';

const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg|ttf)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

if (existsSync(WEB_BUILD_DIRECTORY)) {
  const fileNames = await readdir(WEB_BUILD_DIRECTORY, { recursive: true });
  const paths = fileNames.filter((name) => COMPRESSIBLE_FILE.test(name)).map((name) => join(WEB_BUILD_DIRECTORY, name));
  await Promise.all(paths.map(compressFile));
  console.log(`Compressed ${paths.length} files in ${WEB_BUILD_DIRECTORY}`);
} else {
  console.log(`No web export in ${WEB_BUILD_DIRECTORY}: this build serves only the API.`);
}
