import {newTaxRateSchema} from '@kaambahi/domain/schemas/organisation';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';

export const TaxRateSheet = ({onAdd, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: newTaxRateSchema,
    initialValues: {rate: ''},
    async onSubmit({rate}) {
      await onAdd(rate);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.taxRates.new')}
      submitLabel={t('common.add')}
      onClose={onClose}>
      <TextField
        name="rate"
        label={t('items.fields.gstRate')}
        hint={t('settings.taxRates.hint')}
        preset="decimal"
        suffix="%"
      />
    </FormSheet>
  );
};
