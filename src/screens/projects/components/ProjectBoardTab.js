import SquareKanban from 'lucide-react-native/icons/square-kanban';
import {StyleSheet} from 'react-native';
import {EmptyState, RefreshNotice, RequestState, ScrollArea} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectTaskList} from '~hooks/tasks/useTasks';
import {spacing} from '~theme';
import {Board} from './board/Board';

export const ProjectBoardTab = ({projectId, onCreate, ...boardProps}) => {
  const {t} = useTranslation();
  const {records, request} = useProjectTaskList(projectId);

  if (records.length > 0) {
    return (
      <>
        <RefreshNotice request={request} style={styles.notice} />
        <Board {...boardProps} tasks={records} />
      </>
    );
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

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
