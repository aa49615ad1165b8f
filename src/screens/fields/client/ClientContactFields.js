import {isOverseas} from '@kaambahi/domain/clients';
import {TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {EmailPhoneFields} from '../EmailPhoneFields';

export const ClientContactFields = () => {
  const {t} = useTranslation();
  const isAbroad = useFormSelector(form => isOverseas(form.values));

  return (
    <>
      <TextField
        isOptional
        name="contactName"
        label={t('clients.fields.contactName')}
        preset="name"
      />
      <EmailPhoneFields
        phoneHint={isAbroad ? t('clients.hints.phone') : undefined}
      />
    </>
  );
};
