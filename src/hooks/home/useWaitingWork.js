import {useBankLineCounts} from '../bankLines/useBankLines';
import {useWaitingReports} from '../paymentLinks/usePaymentLinks';
import {useWeekList} from '../time/useWeeks';
import {useUnbilledTime} from '../timeBilling/useTimeBilling';

/** Returns what waits for a manager or an admin. A kind with nothing waiting is null. */
export function useWaitingWork() {
  const weekList = useWeekList({canApprove: true});
  const reportList = useWaitingReports();
  const depositCounts = useBankLineCounts();
  const {unbilled} = useUnbilledTime();

  return {
    weekList: weekList.records.length > 0 ? weekList : null,
    reportList: reportList.records.length > 0 ? reportList : null,
    depositCounts: depositCounts?.open > 0 ? depositCounts : null,
    unbilled: unbilled?.projects.length > 0 ? unbilled : null,
    unratedProjects:
      unbilled?.unratedProjects.length > 0 ? unbilled.unratedProjects : null,
  };
}
