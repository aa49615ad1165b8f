import {isOverseas} from '@kaambahi/domain/clients';
import {CityFields, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useHasEInvoices} from '~hooks/eInvoices/useEInvoices';
import {GstinStateFields} from '../GstinStateFields';

export const ClientBillingFields = () => {
  const {t} = useTranslation();
  const hasEInvoices = useHasEInvoices();
  const gstCategory = useFormSelector(form => form.values.gstCategory);
  const isAbroad = isOverseas({gstCategory});

  return (
    <>
      <TextField name="name" label={t('clients.fields.name')} preset="name" />
      {!isAbroad && (
        <GstinStateFields
          isGstinRequired={gstCategory === 'sez'}
          gstinHint={t('clients.hints.gstin')}
          stateHint={t('clients.hints.state', {context: gstCategory})}
        />
      )}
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
