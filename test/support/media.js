import {readFileSync} from 'node:fs';
import {buildUpload} from './apiClient.js';

export const PNG_BYTES = readFileSync(
  new URL('../../dev/demo/logo.png', import.meta.url),
);

export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

/** Uploads `bytes` and returns their URL. */
export const uploadFile = async (api, bytes, fileName = 'upload') =>
  (await api.post('/media', buildUpload(bytes, fileName))).url;
