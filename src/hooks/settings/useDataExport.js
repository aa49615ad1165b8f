import {getExportFileName} from '@kaambahi/domain/organisation/dataExport';
import {useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useToday} from '../useToday';

/** `shareExport` downloads the archive and opens the share sheet. `byteCount` is its progress. */
export function useDataExport() {
  const {files, share} = useDevice();
  const today = useToday();
  const {downloadExport} = useOrganisationActions();
  const [byteCount, setByteCount] = useState(0);

  async function shareExport() {
    const file = await downloadExport({
      files,
      name: getExportFileName(today),
      type: 'application/zip',
      onProgress: setByteCount,
    }).finally(() => setByteCount(0));
    await share.shareFile(file, {title: file.name});
  }

  return {shareExport, byteCount};
}
