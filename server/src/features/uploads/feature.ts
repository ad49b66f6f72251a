import type { Feature } from '../../core/feature';
import { downloadFile } from './download-file';
import { uploadFile } from './upload-file';

export const uploadsFeature: Feature = { routes: [uploadFile, downloadFile] };
