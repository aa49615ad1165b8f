import {useTranslation} from 'react-i18next';
import {TextField} from '~components';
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
