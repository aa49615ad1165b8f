import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useBankLine} from '~hooks/bankLines/useBankLines';
import {useOpenInvoices} from '~hooks/receipts/useOpenInvoices';
import {DepositForm} from './components/DepositForm';

/** Params: `{id, clientId, allocations?}`. */
export const AllocateDepositScreen = ({route}) => {
  const {t} = useTranslation();
  const {id, clientId, allocations} = route.params;
  const {record: line, request: lineRequest} = useBankLine(id);
  const {client, invoices, request} = useOpenInvoices(clientId);

  return line && request.hasData ? (
    <DepositForm
      line={line}
      client={client}
      invoices={invoices}
      suggestedAllocations={allocations}
    />
  ) : (
    <Page
      isCompact
      title={t('bankLines.allocate.title')}
      request={line ? request : lineRequest}
    />
  );
};
