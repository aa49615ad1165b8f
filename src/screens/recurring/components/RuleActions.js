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
import {useRunQuestions} from '~hooks/recurring/useRunQuestions';

export const RuleActions = ({rule}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {updateRule, endRule} = useRecurringRuleActions();
  const {askAboutMissedRuns} = useRunQuestions();
  const {id, active} = rule;

  // Resuming after the end date ends the rule, so the response decides the message.
  const showStatus = saved =>
    dialogs.showToast({
      message: t(`recurring.statusChanged.${getRuleStatus(saved)}`),
    });

  const pauseRule = async () =>
    showStatus(await updateRule(id, {active: false}));

  async function resumeRule() {
    const answer = await askAboutMissedRuns(rule);
    if (answer) {
      showStatus(await updateRule(id, {active: true, ...answer}));
    }
  }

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
          onPress: active ? pauseRule : resumeRule,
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
