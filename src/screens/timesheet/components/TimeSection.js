import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {EmptyState, RequestState, Section} from '~components';
import {hasRefreshNotice, RefreshNotice} from '~components/frame/RequestState';
import {useTranslation} from '~context/TranslationContext';
import {useProjectActivity} from '~hooks/time/useProjectActivity';
import {spacing} from '~theme';
import {CardActions} from './CardActions';

/** The frame of a project's or task's time. `scope` holds the params of the TimeEntries route. */
export const TimeSection = ({
  title,
  scope,
  request,
  isEmpty,
  emptyMessage,
  hasMore,
  onAdd,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activity = useProjectActivity(scope.projectId, scope.taskId);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.push('TimeEntries', scope),
  };
  const content = isEmpty ? (
    <EmptyState
      isCompact
      icon={Clock}
      message={emptyMessage ?? t('time.empty')}
    />
  ) : (
    children
  );

  return (
    <Section isList title={title} action={hasMore ? seeAllAction : undefined}>
      {request.hasData ? content : <RequestState isCompact request={request} />}
      {hasRefreshNotice(request) && (
        <RefreshNotice request={request} style={styles.notice} />
      )}
      {activity && (
        <CardActions
          actions={[
            {label: t('time.log'), icon: Plus, onPress: () => onAdd(activity)},
          ]}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  notice: {margin: spacing.md},
});
