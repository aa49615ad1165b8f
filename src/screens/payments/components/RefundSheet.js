import {refundSchema} from '@kaambahi/domain/schemas/creditNotes';
import {FormSheet, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useAdjustmentSheet} from '~hooks/payments/useAdjustmentSheet';
import {useToday} from '~hooks/useToday';
import {AmountAndDateFields} from './AmountAndDateFields';
import {MethodField, ReferenceField} from './TransferFields';

export const RefundSheet = ({source, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const sheetProps = useAdjustmentSheet({
    textKey: 'payments.adjustments.refund',
    schema: refundSchema,
    initialValues: {
      amount: source.refundable,
      date: today,
      method: 'bank',
      reference: '',
    },
    saveAdjustment: source.refund,
    onClose,
  });

  return (
    <FormSheet {...sheetProps} subtitle={source.summary}>
      <AmountAndDateFields
        maximumAmount={source.refundable}
        dateLabel={t('payments.adjustments.refund.date')}
        minimumDate={source.date}
      />
      <MethodField label={t('payments.adjustments.refund.method')} />
      <ReferenceField />
      {source.refundNotice && <Notice message={source.refundNotice} />}
    </FormSheet>
  );
};
