import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SaveFile } from './types';

export const saveFile: SaveFile = async (fileName, response) => {
  const file = new File(Paths.cache, fileName.replace(/[^\w.-]/g, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(file.uri, { mimeType: response.headers.get('content-type') ?? undefined });
};
