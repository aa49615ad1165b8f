import {useState} from 'react';
import {useDevice} from '~context/DeviceContext';

/** `shareArchive` downloads a zip straight to a file and opens the share sheet. `byteCount` is its progress. */
export function useShareArchive() {
  const {files, share} = useDevice();
  const [byteCount, setByteCount] = useState(0);

  async function shareArchive(downloadArchive, name) {
    const file = await downloadArchive({
      files,
      name,
      type: 'application/zip',
      onProgress: setByteCount,
    }).finally(() => setByteCount(0));
    await share.shareFile(file, {title: file.name});
  }

  return {byteCount, shareArchive};
}
