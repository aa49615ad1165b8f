import {getAgeingExportFilter} from '@kaambahi/domain/ageing';
import {getDueMonth} from '@kaambahi/domain/gst/filing';
import {getLutYear, isLutRenewalDue} from '@kaambahi/domain/gst/supply';
import {isAdmin} from '@kaambahi/domain/roles';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {
  abandonedWeeks,
  ageingExports,
  returnStatus,
} from '~redux/queries/homeQueries';
import {documents} from '~redux/slices/documentsSlice';
import {selectInactiveMemberIds} from '~redux/slices/membersSlice';
import {useBankLineCounts} from '../bankLines/useBankLines';
import {useQuery} from '../data/useQuery';
import {useDocumentList} from '../documents/useDocuments';
import {usePendingIrnCounts} from '../eInvoices/useEInvoices';
import {useExpenseList} from '../expenses/useExpenses';
import {useWaitingReports} from '../paymentLinks/usePaymentLinks';
import {useNextStages} from '../proposals/useQuotes';
import {useReceivables} from '../receivables/useReceivables';
import {useWeekList} from '../time/useWeeks';
import {useUnbilledTime} from '../timeBilling/useTimeBilling';
import {useCurrentMember, useOrganisation, useSession} from '../useSession';
import {useHasZeroRatedSupplies} from '../useSupplyKinds';
import {useToday} from '../useToday';

const nullIfEmpty = items => (items?.length > 0 ? items : null);
const nullIfEmptyList = list => (list.records.length > 0 ? list : null);

// The cache has only the latest proposals, so it cannot tell whether an older one has stages.
const selectHasProposals = createSelector(documents.selectEntities, entities =>
  _.some(entities, {type: 'quote'}),
);

// The server resolves the period, because a quarter may keep an earlier filing frequency.
function usePendingReturn(today) {
  const {gstin} = useOrganisation();
  const {data} = useQuery(returnStatus, gstin ? getDueMonth(today) : null);
  const isPending =
    data?.status === 'open' && data.invoiceCount > 0 && today <= data.dueDate;
  return isPending ? {...data.period, dueDate: data.dueDate} : null;
}

// Only an admin can submit a deactivated member's week.
function useAbandonedWeeks() {
  const inactiveMemberIds = useSelector(selectInactiveMemberIds);
  const memberIds = isAdmin(useCurrentMember()) ? inactiveMemberIds : [];
  return useQuery(abandonedWeeks, memberIds).data;
}

function useExportWarnings(today) {
  const {member, organisation} = useSession();
  const hasZeroRatedSupplies = useHasZeroRatedSupplies();
  const filter = hasZeroRatedSupplies ? getAgeingExportFilter(today) : null;
  const records = useQuery(ageingExports, filter).data;
  const isLutDue =
    hasZeroRatedSupplies &&
    isAdmin(member) &&
    isLutRenewalDue(organisation, today);
  return {
    ageingExports: records?.length > 0 ? {records, filter} : null,
    missingLutYear: isLutDue ? getLutYear(today) : null,
  };
}

/** Returns what waits for a manager or an admin, in display order. A kind with nothing waiting is null. */
export function useWaitingWork() {
  const today = useToday();
  const depositCounts = useBankLineCounts();
  const {summary} = useReceivables();
  const {unbilled} = useUnbilledTime();
  const {stages} = useNextStages({isNeeded: useSelector(selectHasProposals)});

  return {
    weekList: nullIfEmptyList(useWeekList({canApprove: true})),
    expenseList: nullIfEmptyList(useExpenseList({canApprove: true})),
    abandonedWeeks: nullIfEmpty(useAbandonedWeeks()),
    reportList: nullIfEmptyList(useWaitingReports()),
    depositCounts: depositCounts?.open > 0 ? depositCounts : null,
    onAccount: summary?.counts.applicable > 0 ? summary : null,
    unbilled: unbilled?.projects.length > 0 ? unbilled : null,
    stages: nullIfEmpty(stages),
    unratedProjects: nullIfEmpty(unbilled?.unratedProjects),
    draftList: nullIfEmptyList(
      useDocumentList({type: 'invoice', status: 'draft', to: today}),
    ),
    pendingIrns: usePendingIrnCounts(),
    pendingReturn: usePendingReturn(today),
    ...useExportWarnings(today),
  };
}
