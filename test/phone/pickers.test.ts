import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { MAX_UPLOAD_BYTES } from '@dental-shifts/domain/uploads/api';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from './support/backend';
import { Device } from './support/device';
import { launchAsProvider, pressButton, signOut } from './support/steps';

/** Includes bytes that are not UTF-8, which a body encoded as text would corrupt. */
const PDF_CONTENT = Buffer.from('%PDF-1.4\n%\xE2\xE3\xCF\xD3\n%%EOF\n', 'latin1');

async function openDocumentSheet(device: Device) {
  const provider = await launchAsProvider(device, 'profile/licenses');
  await pressButton('Add a document');
  return provider;
}

async function saveDocument(sourceLabel: string, fileName: string) {
  await pressButton(sourceLabel);
  await screen.findByRole('button', { name: `Remove ${fileName}` });
  await pressButton('Save document');
  await screen.findByText('Document added');
}

test.each([
  ['Take a photo', 'photo.jpg'],
  ['Choose photos', 'card.jpg'],
])('"%s" uploads an image', async (sourceLabel, fileName) => {
  const device = new Device();
  device.pickerResult = [{ name: 'card.jpg', content: await backend.createSampleImage() }];
  const provider = await openDocumentSheet(device);

  await saveDocument(sourceLabel, fileName);

  const { documents } = await provider.call(licensesApi.listCredentials, {});
  expect(documents).toMatchObject([{ file: { fileName, contentType: 'image/jpeg' } }]);
});

test('an uploaded PDF reaches the share sheet byte for byte', async () => {
  const device = new Device();
  device.pickerResult = [{ name: 'cpr card.pdf', content: PDF_CONTENT }];
  await openDocumentSheet(device);
  await saveDocument('Choose a PDF', 'cpr card.pdf');

  await pressButton('cpr card.pdf');

  await waitFor(() =>
    expect(device.sharedFiles).toEqual([{ name: 'cpr_card.pdf', content: new Uint8Array(PDF_CONTENT) }]),
  );
});

test('signing out deletes the cached copy of a shared document', async () => {
  const device = new Device();
  device.pickerResult = [{ name: 'cpr.pdf', content: PDF_CONTENT }];
  await openDocumentSheet(device);
  await saveDocument('Choose a PDF', 'cpr.pdf');
  await pressButton('cpr.pdf');
  const { File, Paths } = jest.requireActual('expo-file-system');
  const cachedCopy = new File(Paths.cache, 'downloads', 'cpr.pdf');
  await waitFor(() => expect(cachedCopy.exists).toBe(true));

  await pressButton('Back');
  await signOut();

  await waitFor(() => expect(cachedCopy.exists).toBe(false));
});

test('an oversized file is refused before it is sent', async () => {
  const device = new Device();
  device.pickerResult = [{ name: 'scan.pdf', content: new Uint8Array(MAX_UPLOAD_BYTES + 1) }];
  await openDocumentSheet(device);

  await pressButton('Choose a PDF');

  expect(await screen.findByText('“scan.pdf” is larger than 10 MB.')).toBeOnTheScreen();
  expect(device.requestLines).not.toContainEqual(expect.stringContaining('/uploads'));
});

test.each([
  ['Take a photo', /Allow access to the camera/],
  ['Choose photos', /Allow access to your photos/],
])('"%s" explains a denied permission', async (sourceLabel, message) => {
  const device = new Device();
  device.pickerResult = 'denied';
  await openDocumentSheet(device);

  await pressButton(sourceLabel);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('cancelling any picker leaves the sheet as it was', async () => {
  const device = new Device();
  device.pickerResult = 'cancelled';
  await openDocumentSheet(device);

  for (const sourceLabel of ['Take a photo', 'Choose photos', 'Choose a PDF']) {
    await pressButton(sourceLabel);

    expect(screen.getByLabelText('File')).toHaveTextContent('Take a photoChoose photosChoose a PDF');
  }
});
