import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import {getAccountCredit} from '@kaambahi/domain/ledger/onAccount';
import {formatMoney, isPositive, minMoney, ZERO} from '@kaambahi/domain/money';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useAccountCredit} from '~hooks/payments/useAccountCredit';

/** Offers to settle an unpaid invoice from its client's money on account and unused credit. */
export const AccountCreditNotice = ({invoice}) => {
  const {t} = useTranslation();
  const {client} = useClient(invoice.clientId);
  const {applyCredit} = useAccountCredit();
  const credit = client ? getAccountCredit(client) : ZERO;

  return isPositive(credit) ? (
    <Notice
      icon={PiggyBank}
      message={t('payments.account.message', {
        name: client.name,
        credit: formatMoney(credit, invoice.currency),
      })}
      action={{
        label: t('payments.account.action', {
          amount: formatMoney(
            minMoney(credit, invoice.balance),
            invoice.currency,
          ),
        }),
        onPress: () => applyCredit(invoice),
      }}
    />
  ) : null;
};
