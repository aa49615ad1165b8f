import {downloadReportCsv, reportQueries} from '~redux/queries/reportQueries';
import {useQuery} from '../data/useQuery';
import {useShareDownload} from '../useShareDownload';

export function useReport(reportName, {from, to}) {
  const {data, request} = useQuery(reportQueries[reportName], {from, to});
  return {report: data, request};
}

/** Returns `shareReport(reportName, range)`. */
export const useShareReport = () => useShareDownload(downloadReportCsv);
