import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatRupees, minMoney} from '@kaambahi/domain/money';
import {creditApplicationSchema} from '@kaambahi/domain/schemas/creditNotes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, SelectField} from '~components';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useDocumentList} from '~hooks/documents/useDocuments';
import {useAdjustmentSheet} from '~hooks/creditNotes/useAdjustmentSheet';
import {AmountField} from './AmountField';

export const ApplyCreditSheet = ({note, onClose}) => {
  const {t} = useTranslation();
  const {applyCredit} = useCreditActions();
  const {id, number, clientId, unusedCredit} = note;
  const [query, setQuery] = useState('');
  const invoices = useDocumentList({
    type: 'invoice',
    unpaid: true,
    clientId,
    q: query,
  });
  const sheetProps = useAdjustmentSheet({
    kind: 'credit',
    schema: creditApplicationSchema,
    initialValues: {invoiceId: null, amount: unusedCredit},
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
  const proposeAmount = (invoiceId, {balance}) =>
    sheetProps.form.setValue('amount', minMoney(unusedCredit, balance));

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
        toOption={toOption}
        onSearch={setQuery}
        onChange={proposeAmount}
      />
      <AmountField />
    </FormSheet>
  );
};
