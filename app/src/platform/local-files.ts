import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalFiles } from './types';

const DOWNLOAD_DIRECTORY = 'downloads';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY = 'DocumentPicker';

export const localFiles: LocalFiles = {
  async saveDownload(fileName, response) {
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, fileName.replace(/[^\w.-]/g, '_'));
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(await response.arrayBuffer()));
    await shareAsync(file.uri, { mimeType: response.headers.get('content-type') ?? undefined });
  },

  deleteCachedCopies() {
    for (const name of [DOWNLOAD_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
