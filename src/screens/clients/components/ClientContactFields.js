import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {EmailPhoneFields} from './EmailPhoneFields';

export const ClientContactFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <TextField
        isOptional
        name="contactName"
        label={t('clients.fields.contactName')}
        preset="name"
      />
      <EmailPhoneFields />
    </>
  );
};
