import {usesEInvoices} from '@kaambahi/domain/eInvoices/requirement';
import {useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {
  downloadEInvoices,
  eInvoiceActions,
  pendingEInvoices,
  pendingIrnCounts,
} from '~redux/actions/eInvoiceActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useOrganisation} from '../useSession';
import {useShareDownload} from '../useShareDownload';
import {useToday} from '../useToday';

export const useHasEInvoices = () => usesEInvoices(useOrganisation());

/** Returns `{count, oldestDate}`, or null while no document waits for an IRN. */
export function usePendingIrnCounts() {
  const {data} = useQuery(pendingIrnCounts, useHasEInvoices());
  return data?.count > 0 ? data : null;
}

export function usePendingEInvoices() {
  const {data, request} = useQuery(pendingEInvoices);
  return {pending: data, request};
}

/** `report` is the outcome of the latest import. */
export function usePortalFiles() {
  const {pickers} = useDevice();
  const today = useToday();
  const shareUpload = useShareDownload(downloadEInvoices);
  const {sendResults} = useActions(eInvoiceActions);
  const [report, setReport] = useState(null);

  async function importResults() {
    const {file} = await pickers.pickDocument();
    if (file) {
      setReport(null);
      setReport(await sendResults(file));
    }
  }

  return {exportUpload: () => shareUpload(today), importResults, report};
}
