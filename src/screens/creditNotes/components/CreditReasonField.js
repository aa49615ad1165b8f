import {View} from 'react-native';
import {FilterChips, TextField} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

const COMMON_REASONS = [
  'error',
  'discount',
  'cancelled',
  'deficient',
  'returned',
];

export const CreditReasonField = () => {
  const {t} = useTranslation();
  const {values, setValue} = useFormContext();
  const reasons = COMMON_REASONS.map(key => t(`creditNotes.reasons.${key}`));

  return (
    <View>
      <TextField
        name="reason"
        label={t('creditNotes.reason')}
        placeholder={t('creditNotes.form.reasonPlaceholder')}
      />
      <FilterChips
        options={reasons.map(reason => ({value: reason, label: reason}))}
        value={values.reason}
        onChange={reason => setValue('reason', reason)}
      />
    </View>
  );
};
