import {isOverseas} from '@kaambahi/domain/clients';
import {CityFields, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useHasEInvoices} from '~hooks/eInvoices/useEInvoices';
import {LocationFields} from './LocationFields';

export const ClientBillingFields = () => {
  const {t} = useTranslation();
  const hasEInvoices = useHasEInvoices();
  const isAbroad = useFormSelector(form => isOverseas(form.values));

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
      {hasEInvoices && <CityFields isOptional hasPinCode={!isAbroad} />}
    </>
  );
};
