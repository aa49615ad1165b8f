import {DateField, FieldRow, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';

export const AmountField = () => {
  const {t} = useTranslation();

  return (
    <TextField
      selectTextOnFocus
      name="amount"
      preset="decimal"
      prefix="₹"
      label={t('creditNotes.amount')}
    />
  );
};

export const AmountAndDateFields = ({dateLabel, minimumDate}) => {
  const today = useToday();

  return (
    <FieldRow>
      <AmountField />
      <DateField
        name="date"
        label={dateLabel}
        minimumDate={minimumDate}
        maximumDate={today}
      />
    </FieldRow>
  );
};
