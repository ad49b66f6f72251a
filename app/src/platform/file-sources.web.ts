import type { FileSources, PickedFile } from './types';

const IMAGE_TYPES = 'image/*,.heic,.heif';

function openFileDialog(accept: string): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], (file) => ({ name: file.name, content: file }))),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const fileSources: FileSources = {
  documents: [
    { label: 'Add a photo or PDF', icon: 'file', pickFiles: () => openFileDialog(`${IMAGE_TYPES},application/pdf`) },
  ],
  screenshots: [{ label: 'Add screenshots', icon: 'image', pickFiles: () => openFileDialog(IMAGE_TYPES) }],
};
