import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees, minMoney} from '@kaambahi/domain/money';
import {creditApplicationSchema} from '@kaambahi/domain/schemas/creditNotes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {
  AmountField,
  BottomSheet,
  EmptyState,
  FormSheet,
  RequestState,
  SelectField,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {useAdjustmentSheet} from '~hooks/creditNotes/useAdjustmentSheet';
import {useOpenInvoices} from '~hooks/receipts/useOpenInvoices';

const ApplyCreditForm = ({note, proposedInvoice, onClose}) => {
  const {t} = useTranslation();
  const {applyCredit} = useCreditActions();
  const {id, number, clientId, unusedCredit} = note;
  const [query, setQuery] = useState('');
  const [invoiceNumber, setInvoiceNumber] = useState(proposedInvoice.number);
  const invoices = useDocumentList({
    type: 'invoice',
    unpaid: true,
    clientId,
    q: query,
  });
  const sheetProps = useAdjustmentSheet({
    kind: 'credit',
    schema: creditApplicationSchema,
    initialValues: {
      invoiceId: proposedInvoice.id,
      amount: minMoney(unusedCredit, proposedInvoice.balance),
    },
    saveAdjustment: fields => applyCredit(id, fields),
    onClose,
  });

  const toOption = invoice => ({
    value: invoice.id,
    label: invoice.number,
    description: [
      formatDate(invoice.date),
      t('documents.due.amount', {amount: formatRupees(invoice.balance)}),
    ].join(' · '),
  });

  function selectInvoice(invoiceId, invoice) {
    setInvoiceNumber(invoice.number);
    sheetProps.form.setValue('amount', minMoney(unusedCredit, invoice.balance));
  }

  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('creditNotes.unused', {
        amount: formatRupees(unusedCredit),
        number,
      })}>
      <SelectField
        name="invoiceId"
        label={t('documents.types.invoice.name')}
        emptyMessage={t('creditNotes.credit.noInvoices')}
        list={invoices}
        selectedLabel={invoiceNumber}
        toOption={toOption}
        onSearch={setQuery}
        onChange={selectInvoice}
      />
      <AmountField name="amount" label={t('creditNotes.amount')} />
    </FormSheet>
  );
};

/** Proposes the client's oldest unpaid invoice, or says that there is none. */
export const ApplyCreditSheet = ({note, onClose}) => {
  const {t} = useTranslation();
  const {invoices, request} = useOpenInvoices(note.clientId);

  if (invoices?.length > 0) {
    return (
      <ApplyCreditForm
        key={invoices[0].id}
        note={note}
        proposedInvoice={invoices[0]}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={t('creditNotes.credit.title')} onClose={onClose}>
      {invoices ? (
        <EmptyState
          isCompact
          icon={CircleCheck}
          message={t('creditNotes.credit.noInvoices')}
        />
      ) : (
        <RequestState request={request} />
      )}
    </BottomSheet>
  );
};
