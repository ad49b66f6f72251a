import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import type { FileSource, FileSources, PickedFile } from './types';

const MAX_EDGE_PIXELS = 3000;
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: MAX_EDGE_PIXELS,
  compressImageMaxHeight: MAX_EDGE_PIXELS,
  compressImageQuality: 0.85,
} as const;

const DENIAL_MESSAGES: Partial<Record<string, string>> = {
  E_NO_LIBRARY_PERMISSION: "Allow access to your photos in the phone's Settings, then try again.",
  E_NO_CAMERA_PERMISSION: "Allow access to the camera in the phone's Settings, then try again.",
};

/** The picker reports cancelling and denial alike by rejecting. */
async function collectPhotos(selection: Promise<Image | Image[]>): Promise<PickedFile[]> {
  try {
    return [await selection]
      .flat()
      .map(({ path, filename }) => ({ name: filename ?? 'photo.jpg', content: new File(path) }));
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return [];
    throw new Error(DENIAL_MESSAGES[code] ?? "We couldn't open that photo.", { cause: error });
  }
}

const camera: FileSource = {
  label: 'Take a photo',
  icon: 'camera',
  pickFiles: () => collectPhotos(ImagePicker.openCamera(PHOTO_OPTIONS)),
};

const photoLibrary: FileSource = {
  label: 'Choose photos',
  icon: 'image',
  pickFiles: (maxFiles) => collectPhotos(ImagePicker.openPicker({ ...PHOTO_OPTIONS, multiple: true, maxFiles })),
};

const pdfFiles: FileSource = {
  label: 'Choose a PDF',
  icon: 'file',
  async pickFiles() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true });
    return assets?.map(({ name, uri }) => ({ name, content: new File(uri) })) ?? [];
  },
};

export const fileSources: FileSources = {
  documents: [camera, photoLibrary, pdfFiles],
  screenshots: [{ ...photoLibrary, label: 'Add screenshots' }],
};
