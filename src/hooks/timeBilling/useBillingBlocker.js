import {formatDuration} from '@kaambahi/domain/time/durations';
import {isPriced} from '@kaambahi/domain/timeBilling/readyToBill';
import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import {useTranslation} from '~context/TranslationContext';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';

/** Returns the props of an EmptyState that says why the project cannot be billed, or null. */
export function useBillingBlocker(project, unbilled) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canManage} = useProjectAccess(project);
  const buildAction = (labelKey, screenName) =>
    canManage && {
      label: t(labelKey),
      onPress: () => navigation.navigate(screenName, {id: project.id}),
    };

  if (!project || !unbilled) {
    return null;
  }
  if (!project.clientId && project.billingType !== 'none') {
    return {
      icon: Building,
      message: t('timeBilling.blockers.noClient'),
      action: buildAction('timeBilling.blockers.chooseClient', 'ProjectEditor'),
    };
  }
  if (!isPriced(project, unbilled)) {
    return {
      icon: IndianRupee,
      message: t('timeBilling.blockers.noRate', {
        duration: formatDuration(unbilled.minutes),
      }),
      action: buildAction('timeBilling.blockers.setRate', 'ProjectRates'),
    };
  }
  if (unbilled.minutes === 0 && unbilled.expenseCount === 0) {
    const reason = unbilled.pendingMinutes > 0 ? 'notApproved' : 'noHours';
    return {
      icon: Clock,
      message: t(`timeBilling.blockers.${reason}`, {
        context: project.billingType,
        duration: formatDuration(unbilled.pendingMinutes),
      }),
    };
  }
  return null;
}
