import {formatMoney, isPositive} from '@kaambahi/domain/money';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {memo} from 'react';
import {IconButton, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenUnpaidInvoices} from '~hooks/receivables/useOpenUnpaidInvoices';

export const ClientBalanceRow = memo(({client, onRemind}) => {
  const {t} = useTranslation();
  const openUnpaidInvoices = useOpenUnpaidInvoices();
  const overdueText =
    client.overdue === client.balanceDue
      ? t('receivables.clients.allOverdue')
      : t('receivables.overdueAmount', {
          amount: formatMoney(client.overdue, client.currency),
        });

  return (
    <ListRow
      title={client.name}
      amount={client.balanceDue}
      currency={client.currency}
      pill={
        client.archived && {
          label: t('receivables.clients.archived'),
          tone: 'neutral',
        }
      }
      subtitle={t('receivables.invoiceCount', {count: client.invoiceCount})}
      caption={isPositive(client.overdue) && overdueText}
      captionTone="danger"
      trailing={
        <IconButton
          icon={BellRing}
          color="primary"
          label={t('reminders.remindClient', {name: client.name})}
          onPress={() => onRemind(client.id)}
        />
      }
      onPress={() => openUnpaidInvoices(client.name, {clientId: client.id})}
    />
  );
});
