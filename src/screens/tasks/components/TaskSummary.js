import {formatDate, formatInstant} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  DetailRow,
  Divider,
  StatusPill,
  UnsentMarker,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMemberName} from '~hooks/members/useMembers';
import {TASK_STATUS_STYLES} from '~hooks/tasks/taskStatusStyles';
import {useDueLabel} from '~hooks/tasks/useDueLabel';
import {useTaskMoves} from '~hooks/tasks/useTaskMoves';
import {StartTimerButton} from '~screens/timesheet/components/StartTimerButton';
import {spacing} from '~theme';

export const TaskSummary = ({task, isEditable}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const {chooseColumn} = useTaskMoves();
  const due = useDueLabel(task);
  const {status, assigneeId, dueDate, completedAt} = task;

  return (
    <Card>
      <View style={styles.pills}>
        <StatusPill
          label={t(`tasks.statuses.${status}`)}
          tone={TASK_STATUS_STYLES[status].tone}
        />
        {due.tone && <StatusPill {...due} />}
        <UnsentMarker record={task} />
      </View>
      <AppText selectable variant="section" role="heading" aria-level={2}>
        {task.title}
      </AppText>
      {task.description ? (
        <AppText selectable>{task.description}</AppText>
      ) : null}
      {isEditable && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('tasks.moveTo')}
            onPress={() => {
              chooseColumn(task);
            }}
          />
          <StartTimerButton task={task} />
        </ButtonRow>
      )}
      <Divider />
      <DetailRow
        label={t('tasks.fields.assignee')}
        value={assigneeId ? getMemberName(assigneeId) : t('tasks.unassigned')}
      />
      <DetailRow
        label={t('tasks.fields.dueDate')}
        value={dueDate && formatDate(dueDate)}
      />
      <DetailRow
        label={t('tasks.fields.completedAt')}
        value={completedAt && formatInstant(completedAt)}
      />
      <DetailRow
        label={t('tasks.fields.priority')}
        value={t(`tasks.priorities.${task.priority}`)}
        tone={task.priority === 'high' ? 'danger' : undefined}
      />
      <DetailRow
        label={t('projects.project')}
        value={task.projectName}
        onPress={() =>
          navigation.navigate('Project', {id: task.projectId}, {pop: true})
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
