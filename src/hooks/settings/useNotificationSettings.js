import {notificationSettings} from '~redux/queries/notificationQueries';
import {useQuery} from '../data/useQuery';
import {useProfileActions} from './useProfileActions';

export function useNotificationSettings() {
  const {data: settings, request} = useQuery(notificationSettings);
  const {updateNotificationSettings} = useProfileActions();
  return {settings, request, updateSettings: updateNotificationSettings};
}
