import {readFileSync} from 'node:fs';
import {addMinutes} from '@kaambahi/domain/calendar';
import {removeUnusedMedia} from '../../server/operations/uploads.js';
import {buildUpload} from './apiClient.js';

export const PNG_BYTES = readFileSync(
  new URL('../../dev/demo/logo.png', import.meta.url),
);

export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

/** Uploads `bytes` and returns an element for a record's `attachments`. */
export const uploadAttachment = (api, bytes, fileName = 'upload') =>
  api.post('/media', buildUpload(bytes, fileName));

/** Uploads `bytes` and returns their URL. */
export const uploadFile = async (api, bytes, fileName) =>
  (await uploadAttachment(api, bytes, fileName)).url;

export const getStatus = async (api, url) =>
  (await api.send('GET', url)).status;

/** Runs the daily removal of unused files, as if `hourCount` hours had passed. */
export const removeUnusedAfter = ({parts, clock}, hourCount) =>
  removeUnusedMedia({
    store: parts.store,
    now: addMinutes(clock.getTime().toISOString(), hourCount * 60),
  });
