import {MINUTE_MS} from '@kaambahi/domain/calendar';

// Moving 10 MB over a mobile connection takes longer than the default timeout.
const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

export function createMediaService(http, {files}) {
  /** Media never changes, so the device's copy serves offline too. */
  async function getBytes(url, config) {
    const cachedBytes = await files.readFile(url);
    if (cachedBytes) {
      return cachedBytes;
    }
    const bytes = await http.getBytes(url, {}, config);
    await files.writeFile({name: url, type: 'application/octet-stream', bytes});
    return bytes;
  }

  return {
    upload: file => http.postFile('/media', file),

    // The name goes in the query, because React Native percent-encodes a part's file name.
    uploadAttachment: (file, config) =>
      http.postFile('/media', file, {
        params: {name: file.name},
        timeout: TRANSFER_TIMEOUT_MS,
        ...config,
      }),

    getBytes,
    getAttachmentBytes: url => getBytes(url, {timeout: TRANSFER_TIMEOUT_MS}),
    clearFiles: () => files.clearFiles(),
  };
}
