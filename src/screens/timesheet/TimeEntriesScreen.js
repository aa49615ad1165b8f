import Clock from 'lucide-react-native/icons/clock';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectActivity} from '~hooks/time/useProjectActivity';
import {useTimeEntryList} from '~hooks/time/useTimeEntries';
import {MemberEntryRow} from './components/MemberEntryRow';
import {useEntrySheet} from './useEntrySheet';

export const TimeEntriesScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId, taskId, subtitle} = route.params;
  const list = useTimeEntryList({projectId, taskId});
  const activity = useProjectActivity(projectId, taskId);
  const {entrySheet, openEntry} = useEntrySheet();
  const logAction = activity && {
    label: t('time.log'),
    onPress: () => openEntry(activity),
  };

  return (
    <ListPage
      title={t('time.entries')}
      subtitle={subtitle}
      onCreate={logAction?.onPress}
      createLabel={logAction?.label}
      list={list}
      renderRow={entry => (
        <MemberEntryRow entry={entry} showsTask={!taskId} onOpen={openEntry} />
      )}
      empty={{icon: Clock, message: t('time.empty'), action: logAction}}>
      {entrySheet}
    </ListPage>
  );
};
