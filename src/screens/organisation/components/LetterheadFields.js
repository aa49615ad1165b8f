import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {EmailPhoneFields} from '~screens/fields/EmailPhoneFields';

export const LETTERHEAD_FIELD_NAMES = [
  'email',
  'phone',
  'defaultTerms',
  'signatoryName',
];

export const LetterheadFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <EmailPhoneFields />
      <TextField
        isOptional
        name="defaultTerms"
        label={t('organisation.fields.defaultTerms')}
        hint={t('organisation.hints.defaultTerms')}
        preset="multiline"
      />
      <TextField
        isOptional
        name="signatoryName"
        label={t('organisation.fields.signatoryName')}
        preset="name"
      />
    </>
  );
};
