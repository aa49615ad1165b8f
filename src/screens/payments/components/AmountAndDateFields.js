import {
  AmountField,
  DateField,
  estimateAmountWidth,
  FieldRow,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';
import {sizes} from '~theme';

export const AmountAndDateFields = ({
  maximumAmount,
  currency,
  dateLabel,
  minimumDate,
}) => {
  const {t} = useTranslation();
  const today = useToday();

  return (
    <FieldRow
      minFieldWidth={Math.max(
        sizes.field,
        estimateAmountWidth(maximumAmount, currency),
      )}>
      <AmountField
        name="amount"
        currency={currency}
        label={t('creditNotes.amount')}
      />
      <DateField
        name="date"
        label={dateLabel}
        minimumDate={minimumDate}
        maximumDate={today}
      />
    </FieldRow>
  );
};
