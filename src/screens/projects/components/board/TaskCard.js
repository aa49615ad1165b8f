import _ from 'lodash';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Avatar,
  Icon,
  StatusPill,
  Touchable,
  UnsentMarker,
} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useMemberName} from '~hooks/members/useMembers';
import {useChecklistProgress} from '~hooks/tasks/useChecklist';
import {useDueLabel} from '~hooks/tasks/useDueLabel';
import {isTextLarge, radii, sizes, spacing} from '~theme';
import {TITLE_LINE_COUNT} from './boardLayout';

const PRIORITY_TONES = {high: 'danger', low: 'neutral'};

const ChecklistBadge = ({progress}) => {
  const {t} = useTranslation();
  const tone =
    progress.doneCount === progress.itemCount ? 'success' : 'neutral';

  return (
    <View style={styles.badge}>
      <Icon icon={SquareCheck} size={sizes.iconSmall} tone={tone} />
      <AppText variant="captionMedium" tone={tone}>
        {t('tasks.checklist.fraction', progress)}
      </AppText>
    </View>
  );
};

export const TaskCard = ({task, grip, isLifted, onPress}) => {
  const {t} = useTranslation();
  const {colors, shadows, colorStyles} = useTheme();
  const getMemberName = useMemberName();
  const due = useDueLabel(task);
  const progress = useChecklistProgress(task.id);
  const hasChecklist = progress.itemCount > 0;
  const hasRoomForAvatar = !isTextLarge() && !(hasChecklist && task.isUnsent);
  const assigneeName = task.assigneeId
    ? getMemberName(task.assigneeId)
    : t('tasks.unassigned');
  const priorityTone = task.status !== 'done' && PRIORITY_TONES[task.priority];
  const accessibilityLabel = _.compact([
    task.title,
    assigneeName,
    due.label,
    hasChecklist && t('tasks.checklist.progress', progress),
    priorityTone && t(`tasks.priorityLabels.${task.priority}`),
    task.isUnsent && t('common.unsent'),
  ]).join(', ');

  return (
    <View
      style={[
        styles.card,
        colorStyles.surfaces.raised,
        isLifted && {borderColor: colors.primary, boxShadow: shadows.floating},
      ]}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.content, grip && styles.besideGrip]}>
        <AppText variant="bodyMedium" numberOfLines={TITLE_LINE_COUNT}>
          {task.title}
        </AppText>
        <View style={styles.details}>
          {task.assigneeId && hasRoomForAvatar && (
            <Avatar name={assigneeName} size="small" />
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            tone={due.tone}
            numberOfLines={1}
            style={styles.caption}>
            {due.label ?? assigneeName}
          </AppText>
          {hasChecklist && <ChecklistBadge progress={progress} />}
          {priorityTone && (
            <StatusPill
              label={t(`tasks.priorities.${task.priority}`)}
              tone={priorityTone}
            />
          )}
          <UnsentMarker record={task} />
        </View>
      </Touchable>
      {grip}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  besideGrip: {paddingRight: 0},
  details: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  caption: {flexShrink: 1},
  badge: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs},
});
