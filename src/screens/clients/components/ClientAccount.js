import {formatMoney, isPositive, ZERO} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useState} from 'react';
import {Card, DetailRow} from '~components';
import {ActionStrip} from '~components/content/ActionStrip';
import {HeadlineAmount} from '~components/content/HeadlineAmount';
import {useTranslation} from '~context/TranslationContext';
import {EmailSheet} from '~screens/emails/components/EmailSheet';
import {ReminderSheet} from '~screens/reminders/components/ReminderSheet';

export const ClientAccount = ({client}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const {
    id: clientId,
    balanceDue,
    creditOwed = ZERO,
    unappliedAmount = ZERO,
  } = client;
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
      <HeadlineAmount
        label={t('clients.balanceDue')}
        amount={balanceDue}
        currency={client.currency}
      />
      {isPositive(creditOwed) && (
        <DetailRow
          tone="warning"
          label={t('clients.creditOwed')}
          value={formatMoney(creditOwed, client.currency)}
          onPress={() => navigation.navigate('CreditNotes', {clientId})}
        />
      )}
      {isPositive(unappliedAmount) && (
        <DetailRow
          tone="warning"
          label={t('receipts.onAccount')}
          value={formatMoney(unappliedAmount, client.currency)}
          onPress={() =>
            navigation.push('Receipts', {clientId, filterKey: 'unapplied'})
          }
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
