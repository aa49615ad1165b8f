import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Building from 'lucide-react-native/icons/building';
import {ListRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useReminderActions} from '~hooks/reminders/useReminders';
import {useAsyncPress} from '~hooks/useAsyncPress';

const STATUS_TONES = {
  later: 'neutral',
  excluded: 'neutral',
  payment_waiting: 'info',
  question_waiting: 'warning',
  covered: 'info',
  no_email: 'warning',
  limit_reached: 'warning',
};

export const RecipientRow = ({recipient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {updateExclusion} = useReminderActions();
  const {id, name, email, isExcluded, status, nextDate} = recipient;
  const {handlePress} = useAsyncPress(() =>
    dialogs.chooseAction({
      title: name,
      actions: [
        {
          label: t('reminders.recipients.open'),
          icon: Building,
          onPress: () => navigation.navigate('Client', {id}),
        },
        {
          label: t(
            isExcluded
              ? 'reminders.recipients.include'
              : 'reminders.recipients.exclude',
          ),
          icon: isExcluded ? BellRing : BellOff,
          onPress: () => updateExclusion(id, !isExcluded),
        },
      ],
    }),
  );
  const details =
    status === 'due'
      ? {subtitle: email}
      : {
          pill: {
            label: t(`reminders.statuses.${status}`, {
              date: nextDate && formatDate(nextDate),
            }),
            tone: STATUS_TONES[status],
          },
        };

  return (
    <ListRow
      title={name}
      amount={recipient.balance}
      currency={recipient.currency}
      caption={t('reminders.recipients.invoices', {
        count: recipient.invoiceCount,
      })}
      onPress={handlePress}
      {...details}
    />
  );
};
