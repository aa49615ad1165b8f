import {getExportFileName} from '@kaambahi/domain/organisation/dataExport';
import {storageUsage} from '~redux/queries/mediaQueries';
import {useQuery} from '../data/useQuery';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useShareArchive} from '../useShareArchive';
import {useToday} from '../useToday';

export const useStorageUsage = () => useQuery(storageUsage).data;

/** Each `share` function downloads an archive and opens the share sheet. `byteCount` is its progress. */
export function useDataExport() {
  const today = useToday();
  const {downloadExport, downloadAttachments} = useOrganisationActions();
  const {byteCount, shareArchive} = useShareArchive();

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
