import type { Feature } from '../../core/feature';
import { deleteFile, purgeUnattachedUploads } from './delete-uploads';
import { downloadFile } from './download-file';
import { uploadFile } from './upload-file';

export const uploadsFeature: Feature = {
  routes: [uploadFile, downloadFile],
  jobs: [deleteFile],
  sweeps: [purgeUnattachedUploads],
};
