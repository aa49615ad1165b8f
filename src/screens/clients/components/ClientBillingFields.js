import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {GstinStateFields} from './GstinStateFields';

export const ClientBillingFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <TextField name="name" label={t('clients.fields.name')} preset="name" />
      <GstinStateFields
        gstinHint={t('clients.hints.gstin')}
        stateHint={t('clients.hints.state')}
      />
      <TextField
        isOptional
        name="billingAddress"
        label={t('clients.fields.billingAddress')}
        preset="multiline"
      />
    </>
  );
};
