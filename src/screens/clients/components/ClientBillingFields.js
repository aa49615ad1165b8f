import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {LocationFields} from './LocationFields';

export const ClientBillingFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <TextField name="name" label={t('clients.fields.name')} preset="name" />
      <LocationFields />
      <TextField
        isOptional
        name="billingAddress"
        label={t('clients.fields.billingAddress')}
        preset="multiline"
      />
    </>
  );
};
