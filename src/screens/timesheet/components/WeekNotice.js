import Lock from 'lucide-react-native/icons/lock';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Says who approved or returned the week, and why, or what it is waiting for. */
export const WeekNotice = ({week}) => {
  const {t} = useTranslation();
  const {status, reason, approverName: name, approvedProjectIds} = week;

  if (reason) {
    return (
      <Notice
        tone={status === 'rejected' ? 'danger' : 'warning'}
        title={t(`timesheet.notices.${status}`, {name})}
        message={reason}
      />
    );
  }
  if (status === 'approved') {
    return (
      <Notice
        tone="success"
        message={t('timesheet.notices.approved', {name})}
      />
    );
  }
  if (status !== 'submitted') {
    return null;
  }
  const pendingNames = week.projects
    .filter(({id}) => !approvedProjectIds.includes(id))
    .map(project => project.name);
  return (
    <Notice
      icon={Lock}
      message={
        approvedProjectIds.length > 0
          ? t('timesheet.notices.partial', {projects: pendingNames.join(', ')})
          : t('timesheet.notices.submitted')
      }
    />
  );
};
