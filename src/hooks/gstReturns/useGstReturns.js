import {getMonth} from '@kaambahi/domain/gst/periods';
import {
  downloadGstr1,
  filedMonths,
  gstr1Summary,
  gstReturnActions,
} from '~redux/actions/gstReturnActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useShareDownload} from '../useShareDownload';

export function useGstr1Summary(period) {
  const {data, request} = useQuery(gstr1Summary, period);
  return {summary: data, request};
}

export function useIsDateFiled(date) {
  const {data} = useQuery(filedMonths);
  return Boolean(date && data?.months.includes(getMonth(date)));
}

/** Returns `shareGstr1(period, format)`, where `format` is `json` or `zip`. */
export const useShareGstr1 = () => useShareDownload(downloadGstr1);

export const useGstReturnActions = () => useActions(gstReturnActions);

/** Returns a function that asks the server whether the month of `date` is filed. */
export function useFiledCheck() {
  const {fetchFiledMonths} = useGstReturnActions();
  return async date =>
    (await fetchFiledMonths()).months.includes(getMonth(date));
}
