import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { DAY_MS } from '@dental-shifts/domain/duration';
import { MAX_UPLOAD_BYTES, uploadsApi } from '@dental-shifts/domain/uploads/api';
import sharp from 'sharp';
import { expect } from 'vitest';
import { submitLicense, uploadSampleImage } from '../../dev/fixtures/accounts';
import { sharedServerTest as test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

const GPS_TAGS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } };

/** 128 × 64 pixels: red on the left, blue on the right. */
function createRedBlueImage() {
  return sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } }).extend({
    right: 64,
    background: 'blue',
  });
}

const PNG = await createRedBlueImage().png().toBuffer();
const JPEG = await createRedBlueImage().jpeg().toBuffer();
/** The red and blue image with `GPS_TAGS`, encoded as HEVC by libheif's heif-enc. sharp cannot write HEVC. */
const HEIC = await readFile(new URL('fixtures/red-blue.heic', import.meta.url));
const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n');

async function uploadFile(server: TestServer, fileName: string, content: Buffer) {
  const account = await server.createAccount('provider');
  return account.call(uploadsApi.uploadFile, { fileName }, { content });
}

async function downloadAsStaff(server: TestServer, uploadId: string) {
  const response = await server.staff.send(uploadsApi.downloadFile, { uploadId });
  return Buffer.from(await response.arrayBuffer());
}

async function describeImage(content: Buffer) {
  const { format, width, height, exif } = await sharp(content).metadata();
  const [red, , blue] = await sharp(content).raw().toBuffer();
  return { format, width, height, hasExif: exif !== undefined, isTopLeftRed: red > 200 && blue < 50 };
}

test('a photo with EXIF orientation 6 and a GPS tag reaches staff upright and without metadata', async ({ server }) => {
  const photo = await createRedBlueImage().withMetadata({ orientation: 6 }).withExifMerge(GPS_TAGS).jpeg().toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, width: 128 });

  const { id } = await uploadFile(server, 'license.jpg', photo);

  const image = await describeImage(await downloadAsStaff(server, id));
  expect(image).toEqual({ format: 'jpeg', width: 64, height: 128, hasExif: false, isTopLeftRed: true });
});

test('HEIC bytes named card.jpg reach staff as a JPEG without metadata', async ({ server }) => {
  expect(await sharp(HEIC).metadata()).toMatchObject({ compression: 'hevc', exif: expect.anything() });

  const { id } = await uploadFile(server, 'card.jpg', HEIC);

  const image = await describeImage(await downloadAsStaff(server, id));
  expect(image).toEqual({ format: 'jpeg', width: 128, height: 64, hasExif: false, isTopLeftRed: true });
});

test.for([
  { fileName: 'scan.pdf', content: PNG, expected: { fileName: 'scan.jpg', contentType: 'image/jpeg' } },
  { fileName: 'scan.html', content: PDF, expected: { fileName: 'scan.html.pdf', contentType: 'application/pdf' } },
  { fileName: 'Renée’s.PDF', content: PDF, expected: { fileName: 'Renée’s.pdf', contentType: 'application/pdf' } },
])('the type of $fileName is read from its content', async ({ fileName, content, expected }, { server }) => {
  expect(await uploadFile(server, fileName, content)).toMatchObject(expected);
});

test('a readable JPEG with a nonstandard scan header is accepted', async ({ server }) => {
  const photo = Buffer.from(JPEG);
  const spectralEndIndex = photo.indexOf(Buffer.from([0xff, 0xda])) + 12;
  photo[spectralEndIndex] = 0;

  expect(await uploadFile(server, 'photo.jpg', photo)).toMatchObject({ contentType: 'image/jpeg' });
});

test.for([
  { fileName: 'empty.jpg', content: Buffer.alloc(0), reason: 'is empty.' },
  { fileName: 'truncated.jpg', content: JPEG.subarray(0, -20), reason: 'is damaged' },
  { fileName: 'truncated.png', content: PNG.subarray(0, -60), reason: 'is damaged' },
  { fileName: 'header-only.png', content: PNG.subarray(0, 10), reason: 'is' },
  { fileName: 'truncated.heic', content: HEIC.subarray(0, 440), reason: 'is damaged' },
  { fileName: 'truncated.pdf', content: PDF.subarray(0, -10), reason: 'is damaged' },
  { fileName: 'text.jpg', content: Buffer.from('Just some text'), reason: "isn't a photo or a PDF." },
  { fileName: 'drawing.png', content: Buffer.from('<svg width="9" height="9"/>'), reason: "isn't a photo or a PDF." },
])('$fileName is refused by name', async ({ fileName, content, reason }, { server }) => {
  await expect(uploadFile(server, fileName, content)).rejects.toMatchObject({
    code: 'invalidInput',
    message: expect.stringContaining(`“${fileName}” ${reason}`),
  });
});

test('a file of exactly 10 MB is stored unchanged', async ({ server }) => {
  const content = Buffer.concat([PDF], MAX_UPLOAD_BYTES);

  const { id } = await uploadFile(server, 'big.pdf', content);

  expect(content.equals(await downloadAsStaff(server, id))).toBe(true);
});

test('a file over 10 MB is refused by name', async ({ server }) => {
  await expect(uploadFile(server, 'big.jpg', Buffer.concat([JPEG], MAX_UPLOAD_BYTES + 1))).rejects.toMatchObject({
    code: 'tooLarge',
    message: '“big.jpg” is larger than 10 MB.',
  });
});

test('an image whose header declares over 50 megapixels is refused by name', async ({ server }) => {
  const photo = Buffer.from(JPEG);
  const heightIndex = photo.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  photo.writeUInt16BE(5001, heightIndex);
  photo.writeUInt16BE(10_000, heightIndex + 2);

  await expect(uploadFile(server, 'poster.jpg', photo)).rejects.toThrow('“poster.jpg” has more than 50 megapixels.');
});

test('a retried upload returns the first result', async ({ office }) => {
  const options = { content: PNG, requestId: randomUUID() };
  const upload = await office.call(uploadsApi.uploadFile, { fileName: 'a.png' }, options);

  expect(await office.call(uploadsApi.uploadFile, { fileName: 'a.png' }, options)).toEqual(upload);
});

test("another user's file cannot be attached", async ({ office, provider }) => {
  const uploadIds = [await uploadSampleImage(office)];

  await expect(submitLicense(provider, { uploadIds })).rejects.toHaveProperty('fieldErrors.uploadIds');
});

test('only files that were never attached are purged after a day', async ({ server, provider }) => {
  const unattachedId = await uploadSampleImage(provider);
  const attachedId = await uploadSampleImage(provider);
  await submitLicense(provider, { uploadIds: [attachedId] });
  server.clock.advanceBy(1);
  const recentId = await uploadSampleImage(provider);
  server.clock.advanceBy(DAY_MS);

  await server.runSweeps();

  const storedIds = await readdir(server.uploadDirectory);
  expect(storedIds).not.toContain(unattachedId);
  expect(storedIds).toEqual(expect.arrayContaining([attachedId, recentId]));
});
