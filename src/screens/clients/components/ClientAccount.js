import {formatRupees, isPositive, ZERO} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useState} from 'react';
import {Card, DetailRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ActionStrip} from '~screens/documents/components/ActionStrip';
import {HeadlineAmount} from '~screens/documents/components/HeadlineAmount';
import {EmailSheet} from '~screens/emails/components/EmailSheet';
import {ReminderSheet} from '~screens/reminders/components/ReminderSheet';

export const ClientAccount = ({client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const {id: clientId, balanceDue, creditOwed = ZERO} = client;
  const closeSheet = () => setSheetName(null);

  const actions = [
    {
      icon: ScrollText,
      label: t('statements.title'),
      onPress: () => navigation.navigate('Statement', {clientId}),
    },
    {
      icon: Mail,
      label: t('emails.action'),
      onPress: () => setSheetName('email'),
    },
    isPositive(balanceDue) && {
      icon: BellRing,
      label: t('reminders.action'),
      onPress: () => setSheetName('reminder'),
    },
  ];

  return (
    <Card>
      <HeadlineAmount label={t('clients.balanceDue')} amount={balanceDue} />
      {isPositive(creditOwed) && (
        <DetailRow
          tone="warning"
          label={t('clients.creditOwed')}
          value={formatRupees(creditOwed)}
          onPress={() => navigation.navigate('CreditNotes', {clientId})}
        />
      )}
      <ActionStrip actions={actions} />
      {sheetName === 'email' && (
        <EmailSheet clientId={clientId} onClose={closeSheet} />
      )}
      {sheetName === 'reminder' && (
        <ReminderSheet clientId={clientId} onClose={closeSheet} />
      )}
    </Card>
  );
};
