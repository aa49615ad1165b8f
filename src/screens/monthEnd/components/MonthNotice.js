import {formatDate, formatMonth} from '@kaambahi/domain/dateFormats';
import {isAdmin} from '@kaambahi/domain/roles';
import _ from 'lodash';
import Lock from 'lucide-react-native/icons/lock';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '~hooks/useSession';

const NOTICE_STYLES = {
  closed: {tone: 'success', icon: Lock},
  in_progress: {tone: 'info'},
  open: {tone: 'success'},
};

export const MonthNotice = ({
  checklist: {month, status, closedThrough, checks},
  onReopen,
}) => {
  const {t} = useTranslation();
  const canReopen = isAdmin(useCurrentMember()) && status === 'closed';

  return status === 'open' && _.some(checks, 'count') ? null : (
    <Notice
      {...NOTICE_STYLES[status]}
      title={t(`monthEnd.notices.${status}.title`)}
      message={t(`monthEnd.notices.${status}.message`, {
        month: formatMonth(month),
        date: closedThrough && formatDate(closedThrough),
      })}
      action={
        canReopen && {label: t('monthEnd.reopen.action'), onPress: onReopen}
      }
    />
  );
};
