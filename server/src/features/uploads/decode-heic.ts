import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';

/** scripts/bundle-server.ts puts the worker beside the bundle, so this path holds in server/dist too. */
const WORKER_URL = new URL('./heic-worker.js', import.meta.url);
const DECODE_TIMEOUT_MS = 60_000;

interface DecodedImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}

/**
 * The decoder is synchronous WebAssembly whose memory never shrinks, so each file gets a worker thread of its own.
 * `stdout: true` keeps the decoder's own error messages out of the server's log.
 */
export async function decodeHeic(content: Buffer, maxPixelCount: number): Promise<Sharp> {
  const worker = new Worker(WORKER_URL, { workerData: { content, maxPixelCount }, stdout: true });
  try {
    const signal = AbortSignal.timeout(DECODE_TIMEOUT_MS);
    const [{ width, height, pixels }] = (await once(worker, 'message', { signal })) as [DecodedImage];
    return sharp(pixels, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}
