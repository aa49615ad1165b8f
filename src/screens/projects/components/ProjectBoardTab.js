import SquareKanban from 'lucide-react-native/icons/square-kanban';
import {EmptyState, RequestState, ScrollArea} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useTaskList} from '~hooks/tasks/useTasks';
import {Board} from './board/Board';

export const ProjectBoardTab = ({projectId, onCreate, ...boardProps}) => {
  const {t} = useTranslation();
  const {records, request} = useTaskList({projectId});

  if (records.length > 0) {
    return <Board {...boardProps} tasks={records} />;
  }
  return (
    <ScrollArea>
      {request.hasData ? (
        <EmptyState
          icon={SquareKanban}
          message={t('tasks.noneInProject')}
          action={
            boardProps.isEditable && {label: t('tasks.add'), onPress: onCreate}
          }
        />
      ) : (
        <RequestState request={request} />
      )}
    </ScrollArea>
  );
};
