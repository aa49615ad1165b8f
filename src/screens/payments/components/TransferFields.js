import {PAYMENT_METHODS} from '@kaambahi/domain/schemas/payments';
import {DateField, SegmentedField, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';

export const TransferFields = () => {
  const {t} = useTranslation();
  const today = useToday();

  return (
    <>
      <DateField name="date" label={t('payments.date')} maximumDate={today} />
      <SegmentedField
        name="method"
        label={t('payments.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`payments.methods.${value}`),
        }))}
      />
      <TextField
        isOptional
        name="reference"
        preset="verbatim"
        label={t('payments.reference')}
        placeholder={t('payments.referencePlaceholder')}
      />
    </>
  );
};
