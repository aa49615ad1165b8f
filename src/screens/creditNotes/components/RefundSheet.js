import {formatRupees} from '@kaambahi/domain/money';
import {refundSchema} from '@kaambahi/domain/schemas/creditNotes';
import {PAYMENT_METHODS} from '@kaambahi/domain/schemas/payments';
import {FormSheet, SegmentedField, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useCreditActions} from '~hooks/creditNotes/useCredits';
import {useToday} from '~hooks/useToday';
import {useAdjustmentSheet} from '~hooks/creditNotes/useAdjustmentSheet';
import {AmountAndDateFields} from './AmountAndDateFields';

export const RefundSheet = ({note, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {refundCredit} = useCreditActions();
  const sheetProps = useAdjustmentSheet({
    kind: 'refund',
    schema: refundSchema,
    initialValues: {
      amount: note.unusedCredit,
      date: today,
      method: 'bank',
      reference: '',
    },
    saveAdjustment: fields => refundCredit(note.id, fields),
    onClose,
  });
  const methodOptions = PAYMENT_METHODS.map(value => ({
    value,
    label: t(`payments.methods.${value}`),
  }));

  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('creditNotes.unused', {
        amount: formatRupees(note.unusedCredit),
        number: note.number,
      })}>
      <AmountAndDateFields
        maximumAmount={note.unusedCredit}
        dateLabel={t('creditNotes.refund.date')}
        minimumDate={note.date}
      />
      <SegmentedField
        name="method"
        label={t('creditNotes.refund.method')}
        options={methodOptions}
      />
      <TextField
        isOptional
        name="reference"
        preset="verbatim"
        label={t('payments.reference')}
      />
    </FormSheet>
  );
};
