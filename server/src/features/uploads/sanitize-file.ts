import { ApiError } from '@dental-shifts/domain/errors';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { enqueueConversion } from './conversion-queue';
import { decodeHeic } from './decode-heic';

const MAX_INPUT_MEGAPIXELS = 50;
const MAX_INPUT_PIXELS = MAX_INPUT_MEGAPIXELS * 1_000_000;
const MAX_OUTPUT_EDGE_PIXELS = 3000;
const IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/webp',
  'image/gif',
  'image/avif',
  'image/heic',
  'image/heif',
];

export interface SanitizedFile {
  fileName: string;
  contentType: string;
  content: Buffer;
}

function encodeJpeg(image: Sharp): Promise<Buffer> {
  return image
    .resize(MAX_OUTPUT_EDGE_PIXELS, MAX_OUTPUT_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer();
}

async function convertToJpeg(content: Buffer, fileName: string): Promise<Buffer> {
  const { width, height, compression } = await sharp(content, { limitInputPixels: false }).metadata();
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError('tooLarge', `“${fileName}” has more than ${MAX_INPUT_MEGAPIXELS} megapixels.`);
  }
  // sharp reads a HEIC file's header but has no decoder for its pixels.
  if (compression === 'hevc') return enqueueConversion(() => decodeHeic(content, MAX_INPUT_PIXELS).then(encodeJpeg));
  // By default sharp also fails on warnings, which a JPEG with a nonstandard header but intact pixels raises.
  return encodeJpeg(sharp(content, { failOn: 'error' }).autoOrient());
}

/** Re-encoding turns the image upright and drops all of its metadata, location included. */
async function reencodeImage(content: Buffer, fileName: string): Promise<SanitizedFile> {
  try {
    const jpeg = await convertToJpeg(content, fileName);
    return { fileName: `${fileName.replace(/\.\w{1,5}$/, '')}.jpg`, contentType: 'image/jpeg', content: jpeg };
  } catch (error) {
    throw error instanceof ApiError ? error : createDamagedFileError(fileName);
  }
}

function createDamagedFileError(fileName: string): ApiError {
  return new ApiError('invalidInput', `“${fileName}” is damaged and can't be opened.`);
}

/** Accepts an image or a PDF, judged by its content and never by its name. */
export async function sanitizeFile(content: Buffer, fileName: string): Promise<SanitizedFile> {
  if (content.length === 0) throw new ApiError('invalidInput', `“${fileName}” is empty.`);

  const contentType = (await fileTypeFromBuffer(content))?.mime ?? '';
  if (IMAGE_TYPES.includes(contentType)) return reencodeImage(content, fileName);
  if (contentType !== 'application/pdf') throw new ApiError('invalidInput', `“${fileName}” isn't a photo or a PDF.`);
  if (!content.includes('%%EOF')) throw createDamagedFileError(fileName);
  return { fileName: fileName.replace(/(\.pdf)?$/i, '.pdf'), contentType, content };
}
