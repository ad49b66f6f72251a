import type { SaveFile } from './types';

export const saveFile: SaveFile = async (fileName, response) => {
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
};
