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
  dateLabel,
  minimumDate,
}) => {
  const {t} = useTranslation();
  const today = useToday();

  return (
    <FieldRow
      minFieldWidth={Math.max(sizes.field, estimateAmountWidth(maximumAmount))}>
      <AmountField name="amount" label={t('creditNotes.amount')} />
      <DateField
        name="date"
        label={dateLabel}
        minimumDate={minimumDate}
        maximumDate={today}
      />
    </FieldRow>
  );
};
