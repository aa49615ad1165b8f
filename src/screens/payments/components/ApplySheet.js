import {useState} from 'react';
import _ from 'lodash';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {minMoney} from '@kaambahi/domain/money';
import {applicationSchema} from '@kaambahi/domain/schemas/receipts';
import {
  AmountField,
  BottomSheet,
  EmptyState,
  FormSheet,
  RequestState,
  SelectField,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useAdjustmentSheet} from '~hooks/payments/useAdjustmentSheet';
import {useOpenInvoices} from '~hooks/receipts/useOpenInvoices';
import {FiledMonthNotice} from './FiledMonthNotice';
import {toInvoiceOption} from './invoiceOption';

const ApplyForm = ({source, invoices, onClose}) => {
  const {t} = useTranslation();
  const proposeAmount = invoice => minMoney(source.available, invoice.balance);
  const sheetProps = useAdjustmentSheet({
    textKey: source.applyTextKey,
    schema: source.offersTds
      ? applicationSchema
      : applicationSchema.omit({tds: true}),
    initialValues: {
      invoiceId: invoices[0].id,
      amount: proposeAmount(invoices[0]),
      tds: '',
    },
    saveAdjustment: source.apply,
    onClose,
  });
  const {form} = sheetProps;
  const findInvoice = id => _.find(invoices, {id});
  const returnDate = source.getReturnDate?.(
    findInvoice(form.values.invoiceId).date,
  );

  return (
    <FormSheet {...sheetProps} subtitle={source.summary}>
      <SelectField
        name="invoiceId"
        label={t('documents.types.invoice.name')}
        options={invoices.map(invoice => toInvoiceOption(t, invoice))}
        onChange={id => form.setValue('amount', proposeAmount(findInvoice(id)))}
      />
      <AmountField
        name="amount"
        currency={source.currency}
        label={t('creditNotes.amount')}
        hint={source.applyHint}
      />
      {source.offersTds && (
        <AmountField isOptional name="tds" label={t('payments.tds.label')} />
      )}
      {returnDate && <FiledMonthNotice date={returnDate} />}
    </FormSheet>
  );
};

/** Proposes the client's oldest unpaid invoice, or says that there is none. */
export const ApplySheet = ({source, onClose}) => {
  const {t} = useTranslation();
  const {invoices, request} = useOpenInvoices(source.clientId);
  // Fixed once loaded, so that a refresh cannot change the invoice under the user's finger.
  const [offeredInvoices, setOfferedInvoices] = useState(null);
  if (!offeredInvoices && invoices?.length > 0 && !request.isLoading) {
    setOfferedInvoices(invoices);
  }

  if (offeredInvoices) {
    return (
      <ApplyForm source={source} invoices={offeredInvoices} onClose={onClose} />
    );
  }
  return (
    <BottomSheet title={t(`${source.applyTextKey}.title`)} onClose={onClose}>
      {invoices && !request.isLoading ? (
        <EmptyState
          isCompact
          icon={CircleCheck}
          message={t(`${source.applyTextKey}.noInvoices`)}
        />
      ) : (
        <RequestState request={{...request, hasData: false}} />
      )}
    </BottomSheet>
  );
};
