import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** A company's `email` and `phone`. Autofill is off because it would offer the user's own. */
export const EmailPhoneFields = ({phoneHint}) => {
  const {t} = useTranslation();

  return (
    <>
      <TextField
        isOptional
        name="email"
        label={t('clients.fields.email')}
        preset="email"
        autoComplete="off"
      />
      <TextField
        isOptional
        name="phone"
        label={t('clients.fields.phone')}
        hint={phoneHint}
        preset="phone"
        autoComplete="off"
      />
    </>
  );
};
