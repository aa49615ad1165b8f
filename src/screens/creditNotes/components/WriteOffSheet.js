import {formatMoney} from '@kaambahi/domain/money';
import {writeOffSchema} from '@kaambahi/domain/schemas/creditNotes';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useToday} from '~hooks/useToday';
import {useAdjustmentSheet} from '~hooks/payments/useAdjustmentSheet';
import {AmountAndDateFields} from '../../payments/components/AmountAndDateFields';

export const WriteOffSheet = ({invoice, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {writeOffBalance} = useCreditActions();
  const {id, number, balance} = invoice;
  const sheetProps = useAdjustmentSheet({
    textKey: 'payments.adjustments.write_off',
    schema: writeOffSchema,
    initialValues: {amount: balance, date: today, reason: ''},
    saveAdjustment: fields => writeOffBalance(id, fields),
    onClose,
  });

  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('payments.balance', {
        amount: formatMoney(balance, invoice.currency),
        number,
      })}>
      <AmountAndDateFields
        maximumAmount={balance}
        currency={invoice.currency}
        dateLabel={t('payments.adjustments.write_off.date')}
        minimumDate={invoice.date}
      />
      <TextField
        name="reason"
        label={t('creditNotes.reason')}
        hint={t('payments.adjustments.write_off.hint')}
      />
    </FormSheet>
  );
};
