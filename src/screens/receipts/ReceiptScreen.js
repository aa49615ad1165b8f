import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOpenInvoices} from '~hooks/receipts/useOpenInvoices';
import {ReceiptForm} from './components/ReceiptForm';

/** Records one transfer against a client's invoices. Params: `{clientId}`. */
export const ReceiptScreen = ({route}) => {
  const {t} = useTranslation();
  const {client, invoices, request} = useOpenInvoices(route.params.clientId);

  return request.hasData ? (
    <ReceiptForm client={client} invoices={invoices} />
  ) : (
    <Page isCompact title={t('payments.record')} request={request} />
  );
};
