import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import {ActionStrip} from '~components/content/ActionStrip';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecurringRuleActions} from '~hooks/recurring/useRecurringRules';

export const RuleActions = ({rule: {id, active}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {updateRule, endRule} = useRecurringRuleActions();

  // Resuming after the end date ends the rule, so the response decides the message.
  const showStatus = rule =>
    dialogs.showToast({
      message: t(`recurring.statusChanged.${getRuleStatus(rule)}`),
    });

  const togglePause = async () =>
    showStatus(await updateRule(id, {active: !active}));

  async function confirmAndEnd() {
    const isConfirmed = await dialogs.confirm({
      title: t('recurring.end.title'),
      message: t('recurring.end.message'),
      confirmLabel: t('recurring.end.confirm'),
      cancelLabel: t('recurring.end.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      showStatus(await endRule(id));
    }
  }

  return (
    <ActionStrip
      actions={[
        {
          label: t('recurring.schedule'),
          icon: CalendarClock,
          onPress: () => navigation.navigate('RecurringSetup', {id}),
        },
        {
          label: t('documents.lines.title'),
          icon: Pencil,
          onPress: () => navigation.navigate('RecurringLines', {id}),
        },
        {
          label: t(active ? 'recurring.pause' : 'recurring.resume'),
          icon: active ? Pause : Play,
          onPress: togglePause,
        },
        {
          label: t('recurring.end.action'),
          icon: CircleStop,
          onPress: confirmAndEnd,
        },
      ]}
    />
  );
};
