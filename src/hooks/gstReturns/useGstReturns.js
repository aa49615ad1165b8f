import {getFirstOpenDate, getMonth} from '@kaambahi/domain/gst/periods';
import {
  downloadGstr1,
  filedMonths,
  gstr1Summary,
  gstReturnActions,
} from '~redux/actions/gstReturnActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useOrganisation} from '../useSession';
import {useShareDownload} from '../useShareDownload';

export function useGstr1Summary(period) {
  const {data, request} = useQuery(gstr1Summary, period);
  return {summary: data, request};
}

const useFiledMonths = () => useQuery(filedMonths).data?.months ?? [];

export const usePeriodLocks = () => ({
  closedThrough: useOrganisation().closedThrough,
  filedMonths: useFiledMonths(),
});

export function useIsDateFiled(date) {
  const months = useFiledMonths();
  return Boolean(date && months.includes(getMonth(date)));
}

export const useFirstOpenDate = date =>
  getFirstOpenDate(date, usePeriodLocks());

/** Returns `shareGstr1(period, format)`, where `format` is `json` or `zip`. */
export const useShareGstr1 = () => useShareDownload(downloadGstr1);

export const useGstReturnActions = () => useActions(gstReturnActions);

/** Returns a function that asks the server whether the month of `date` is filed. */
export function useFiledCheck() {
  const {fetchFiledMonths} = useGstReturnActions();
  return async date =>
    (await fetchFiledMonths()).months.includes(getMonth(date));
}
