import {useTranslation} from 'react-i18next';
import {TextField} from '~components';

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
