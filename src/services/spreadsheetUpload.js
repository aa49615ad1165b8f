import {MINUTE_MS} from '@kaambahi/domain/calendar';

// Sending 10 MB over a mobile connection takes longer than the default timeout.
export const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** `options` become the query. `onProgress` receives the fraction sent, from 0 to 1. */
export const postSpreadsheet = (http, url, {file, options, onProgress}) =>
  http.postFile(url, file, {
    params: {
      ...options,
      mapping: JSON.stringify(options.mapping),
      meanings: JSON.stringify(options.meanings),
    },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress}) => onProgress(progress ?? 0),
  });
