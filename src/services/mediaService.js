export const createMediaService = (http, {files}) => ({
  upload: file => http.postFile('/media', file),

  /** Media never changes, so the device's copy serves offline too. */
  async getBytes(url) {
    const cachedBytes = await files.readFile(url);
    if (cachedBytes) {
      return cachedBytes;
    }
    const bytes = await http.getBytes(url);
    await files.writeFile({name: url, type: 'application/octet-stream', bytes});
    return bytes;
  },

  clearFiles: () => files.clearFiles(),
});
