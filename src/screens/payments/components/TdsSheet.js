import {proposeLateTds} from '@kaambahi/domain/ledger/tds';
import {formatRupees} from '@kaambahi/domain/money';
import {adjustmentSchema} from '@kaambahi/domain/schemas/creditNotes';
import {FormSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useAdjustmentSheet} from '~hooks/payments/useAdjustmentSheet';
import {useProposedValues} from '~hooks/receipts/useProposedValues';
import {useTdsBasis} from '~hooks/receipts/useTdsBasis';
import {useToday} from '~hooks/useToday';
import {AmountAndDateFields} from './AmountAndDateFields';

export const TdsSheet = ({invoice, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {recordTds} = useCreditActions();
  const {id, number, balance} = invoice;
  const basis = useTdsBasis(id, invoice);
  const proposal = {amount: proposeLateTds(basis.invoice, basis.tdsRate) ?? ''};
  const sheetProps = useAdjustmentSheet({
    textKey: 'payments.adjustments.tds',
    schema: adjustmentSchema,
    initialValues: {...proposal, date: today},
    saveAdjustment: fields => recordTds(id, fields),
    onClose,
  });
  useProposedValues(sheetProps.form, proposal);

  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('payments.balance', {amount: formatRupees(balance), number})}>
      <AmountAndDateFields
        maximumAmount={balance}
        dateLabel={t('payments.adjustments.tds.date')}
        minimumDate={invoice.date}
      />
    </FormSheet>
  );
};
