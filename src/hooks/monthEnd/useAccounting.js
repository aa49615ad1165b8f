import {accountingActions} from '~redux/actions/accountingActions';
import {
  monthChecklist,
  packLinks,
  tallySettings,
} from '~redux/queries/accountingQueries';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';

export const useAccountingActions = () => useActions(accountingActions);

export function useMonthChecklist(month) {
  const {data, request} = useQuery(monthChecklist, month);
  return {checklist: data, request};
}

/** Returns the links of every month, newest first. */
export const usePackLinks = () => useQuery(packLinks).data ?? [];

export function useTallySettings() {
  const {data, request} = useQuery(tallySettings);
  return {settings: data, request};
}
