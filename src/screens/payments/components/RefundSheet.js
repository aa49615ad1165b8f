import {isForeign} from '@kaambahi/domain/currencies';
import {calculateExchangeRate} from '@kaambahi/domain/exchangeRates';
import {formatMoney} from '@kaambahi/domain/money';
import {refundSchema} from '@kaambahi/domain/schemas/creditNotes';
import {AmountField, FormSheet, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmRate} from '~hooks/documents/useExchangeRates';
import {useAdjustmentSheet} from '~hooks/payments/useAdjustmentSheet';
import {useToday} from '~hooks/useToday';
import {AmountAndDateFields} from './AmountAndDateFields';
import {MethodField, ReferenceField} from './TransferFields';

export const RefundSheet = ({source, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const confirmRate = useConfirmRate();
  const sheetProps = useAdjustmentSheet({
    textKey: 'payments.adjustments.refund',
    schema: refundSchema,
    initialValues: {
      amount: source.refundable,
      date: today,
      method: 'bank',
      reference: '',
      paidInr: '',
    },
    confirmSave: ({amount, paidInr}) =>
      confirmRate({
        currency: source.currency,
        exchangeRate: paidInr && calculateExchangeRate(paidInr, amount),
      }),
    saveAdjustment: source.refund,
    onClose,
  });

  return (
    <FormSheet
      {...sheetProps}
      subtitle={t('payments.adjustments.refund.limit', {
        amount: formatMoney(source.refundable, source.currency),
      })}>
      <AmountAndDateFields
        maximumAmount={source.refundable}
        currency={source.currency}
        dateLabel={t('payments.adjustments.refund.date')}
        minimumDate={source.date}
      />
      {isForeign(source) && (
        <AmountField
          name="paidInr"
          label={t('remittances.paid')}
          hint={t('remittances.paidHint')}
        />
      )}
      <MethodField label={t('payments.adjustments.refund.method')} />
      <ReferenceField />
      {source.refundNotice && <Notice message={source.refundNotice} />}
    </FormSheet>
  );
};
