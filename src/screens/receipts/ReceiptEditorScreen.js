import {useState} from 'react';
import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useBankLine} from '~hooks/bankLines/useBankLines';
import {combineRequests} from '~hooks/data/combineRequests';
import {usePaymentReport} from '~hooks/paymentLinks/usePaymentLinks';
import {useOpenInvoices} from '~hooks/receipts/useOpenInvoices';
import {useReceipt} from '~hooks/receipts/useReceipts';
import {ReceiptForm} from './components/ReceiptForm';

/**
 * The one form for money that arrives. Params: `{clientId}`, and optionally the deposit `lineId`
 * or the `reportId` that it confirms, the receipt `replacesId` that it corrects, the `invoiceId`
 * to pay first, and initial `values`.
 */
export const ReceiptEditorScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {
    client,
    invoices,
    request: invoiceRequest,
  } = useOpenInvoices(params.clientId, params.replacesId);
  const line = useBankLine(params.lineId);
  const report = usePaymentReport(params.reportId);
  const replaced = useReceipt(params.replacesId);
  const request = combineRequests([
    invoiceRequest,
    line.request,
    report.request,
    replaced.request,
  ]);
  const isReady =
    request.hasData &&
    !request.isLoading &&
    (!params.replacesId || Boolean(replaced.record.items));
  // The form starts from current balances, and then stays through every refresh.
  const [isOpen, setIsOpen] = useState(false);
  if (isReady && !isOpen) {
    setIsOpen(true);
  }

  return isOpen ? (
    <ReceiptForm
      client={client}
      invoices={invoices}
      line={line.record}
      report={report.record}
      replaced={replaced.record}
      invoiceId={params.invoiceId}
      values={params.values}
    />
  ) : (
    <Page
      isCompact
      title={t('payments.record')}
      request={{...request, hasData: false}}
    />
  );
};
