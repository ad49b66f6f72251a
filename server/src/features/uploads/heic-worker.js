/** Decodes one HEIC file to RGBA pixels. It is JavaScript, because Node starts a worker without a TypeScript loader. */
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const { content, maxPixelCount } = workerData;

// A file can hold several images, so the first is not always the one whose header the caller checked.
const [{ width, height, decode }] = await decodeHeic.all({ buffer: content });
if (width * height > maxPixelCount)
  throw new Error(`width=${width} and height=${height} exceed maxPixelCount=${maxPixelCount}`);

const { data: pixels } = await decode();
parentPort.postMessage({ width, height, pixels }, [pixels.buffer]);
