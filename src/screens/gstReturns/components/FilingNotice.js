import {formatInstant, formatMonth} from '@kaambahi/domain/dateFormats';
import {formatPeriod} from '@kaambahi/domain/gst/periods';
import {isAdmin} from '@kaambahi/domain/roles';
import Lock from 'lucide-react-native/icons/lock';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '~hooks/useSession';

const NOTICE_STYLES = {
  filed: {tone: 'success', icon: Lock},
  partlyFiled: {tone: 'info', icon: Lock},
  in_progress: {tone: 'info'},
  outdated: {tone: 'warning'},
  exported: {tone: 'success'},
  ready: {tone: 'success'},
};

function getNoticeName({
  filing: {status, filedMonths},
  period,
  problems,
  isEmpty,
  lastExport,
}) {
  if (status !== 'open') {
    return status;
  }
  if (lastExport?.isOutdated) {
    return 'outdated';
  }
  if (filedMonths.length > 0 && !period.isQuarterly) {
    return 'partlyFiled';
  }
  if (lastExport) {
    return 'exported';
  }
  return problems.length === 0 && !isEmpty ? 'ready' : null;
}

export const FilingNotice = ({summary, onUnlock}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const name = getNoticeName(summary);
  const canUnlock = name === 'filed' && isAdmin(member);

  return (
    name && (
      <Notice
        {...NOTICE_STYLES[name]}
        title={t(`gstReturns.notices.${name}.title`)}
        message={t(`gstReturns.notices.${name}.message`, {
          period: formatPeriod(summary.period),
          time:
            summary.lastExport && formatInstant(summary.lastExport.exportedAt),
          months: summary.filing.filedMonths.map(formatMonth).join(', '),
        })}
        action={
          canUnlock && {label: t('gstReturns.unlock.action'), onPress: onUnlock}
        }
      />
    )
  );
};
