/** expo-file-system is real here, on the in-memory native module that it ships for Jest. */
import { randomUUID } from 'node:crypto';
import type { Device, DeviceFile } from '../device';

function copyToCache({ content }: DeviceFile): string {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(content));
  return file.uri;
}

function pickPhotos({ pickerResult }: Device, denialCode: string) {
  if (Array.isArray(pickerResult))
    return pickerResult.map((file) => ({ path: copyToCache(file), filename: file.name }));
  const code = pickerResult === 'denied' ? denialCode : 'E_PICKER_CANCELLED';
  throw Object.assign(new Error(code), { code });
}

function pickDocuments({ pickerResult }: Device) {
  if (!Array.isArray(pickerResult)) return { canceled: true, assets: null };
  return { canceled: false, assets: pickerResult.map((file) => ({ uri: copyToCache(file), name: file.name })) };
}

export function mockFiles(device: Device) {
  jest.doMock('react-native-image-crop-picker', () => ({
    openPicker: async () => pickPhotos(device, 'E_NO_LIBRARY_PERMISSION'),
    // iOS gives a new photo no file name.
    openCamera: async () => ({ ...pickPhotos(device, 'E_NO_CAMERA_PERMISSION')[0], filename: null }),
  }));

  jest.doMock('expo-document-picker', () => ({ getDocumentAsync: async () => pickDocuments(device) }));

  jest.doMock('expo-sharing', () => ({
    async shareAsync(uri: string) {
      const { File } = jest.requireActual('expo-file-system');
      const file = new File(uri);
      device.sharedFiles.push({ name: file.name, content: await file.bytes() });
    },
  }));
}
