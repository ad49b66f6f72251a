import type { LocalFiles } from './types';

export const localFiles: LocalFiles = {
  async saveDownload(fileName, response) {
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
