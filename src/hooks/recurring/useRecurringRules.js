import {calculateRuleTotals} from '@kaambahi/domain/recurring/template';
import {useMemo} from 'react';
import {
  recurringRuleActions,
  recurringRuleCounts,
  recurringRules,
} from '~redux/slices/recurringRulesSlice';
import {useActions} from '../data/useActions';
import {useCounts} from '../data/useCounts';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useOrganisation} from '../useSession';

export const useRecurringRuleList = filter =>
  useRecordList(recurringRules, filter);

export const useRecurringRuleCounts = () => useCounts(recurringRuleCounts);

export function useRecurringRule(id) {
  const {record, request} = useRecord(recurringRules, id);
  return {rule: record, request};
}

export const useRecurringRuleActions = () => useActions(recurringRuleActions);

export function useRuleTotals(rule) {
  const organisation = useOrganisation();
  return useMemo(
    () => calculateRuleTotals(rule, organisation),
    [rule, organisation],
  );
}
