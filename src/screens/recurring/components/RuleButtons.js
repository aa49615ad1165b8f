import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import List from 'lucide-react-native/icons/list';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useRecurringRuleActions} from '~hooks/recurring/useRecurringRules';

export const RuleButtons = ({rule: {id, active}}) => {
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

  const openMenu = () =>
    dialogs.chooseAction({
      title: t('recurring.name'),
      actions: [
        {
          label: t('recurring.editSchedule'),
          icon: CalendarClock,
          onPress: () => navigation.navigate('RecurringSetup', {id}),
        },
        {
          label: t('recurring.editLines'),
          icon: List,
          onPress: () => navigation.navigate('RecurringLines', {id}),
        },
        {
          label: t('recurring.end.action'),
          icon: CircleStop,
          isDestructive: true,
          onPress: confirmAndEnd,
        },
      ],
    });

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('recurring.editOrEnd')}
        onPress={openMenu}
      />
      <Button
        variant={active ? 'secondary' : 'main'}
        icon={active ? Pause : Play}
        label={t(active ? 'recurring.pause' : 'recurring.resume')}
        onPress={togglePause}
      />
    </ButtonRow>
  );
};
