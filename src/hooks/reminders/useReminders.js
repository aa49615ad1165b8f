import {useCallback, useState} from 'react';
import {
  recipientCounts,
  reminderActions,
  reminderRecipients,
  reminderSchedule,
} from '~redux/actions/reminderActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRequest} from '../data/useRequest';
import {useUncachedList} from '../data/useUncachedList';

const PREVIEW_RESOURCES = ['documents', 'paymentReports', 'bankLines'];

export const useReminderActions = () => useActions(reminderActions);

/** Never cached, so that the form cannot start from an old address or balance. */
export function useReminderPreview({clientId, invoiceId}) {
  const {fetchPreview} = useReminderActions();
  const [preview, setPreview] = useState(null);
  const load = useCallback(
    async () => setPreview(await fetchPreview({clientId, invoiceId})),
    [fetchPreview, clientId, invoiceId],
  );
  return {preview, request: useRequest(load, PREVIEW_RESOURCES)};
}

export function useReminderSchedule() {
  const {data, request} = useQuery(reminderSchedule);
  return {schedule: data, request};
}

export const useRecipientCounts = () => useQuery(recipientCounts).data;

/** Returns the list of overdue clients, with what the next run would do. `filter` must be stable. */
export const useRecipientList = filter =>
  useUncachedList(reminderRecipients, filter);
