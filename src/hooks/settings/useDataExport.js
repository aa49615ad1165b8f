import {getExportFileName} from '@kaambahi/domain/organisation/dataExport';
import {useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {storageUsage} from '~redux/queries/mediaQueries';
import {useQuery} from '../data/useQuery';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useToday} from '../useToday';

export const useStorageUsage = () => useQuery(storageUsage).data;

/** Each `share` function downloads an archive and opens the share sheet. `byteCount` is its progress. */
export function useDataExport() {
  const {files, share} = useDevice();
  const today = useToday();
  const {downloadExport, downloadAttachments} = useOrganisationActions();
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

  return {
    byteCount,
    shareExport: () => shareArchive(downloadExport, getExportFileName(today)),
    shareAttachments: () =>
      shareArchive(
        downloadAttachments,
        getExportFileName(today, 'attachments'),
      ),
  };
}
