import {useTranslation} from '~context/TranslationContext';
import {FieldRow} from './FieldRow';
import {TextField} from './fields';

/** The parts of an address that the e-invoice portal takes separately. */
export const CityFields = ({isOptional, hasPinCode = true}) => {
  const {t} = useTranslation();

  return (
    <FieldRow>
      <TextField
        isOptional={isOptional}
        name="city"
        preset="name"
        label={t('eInvoices.fields.city')}
      />
      {hasPinCode && (
        <TextField
          isOptional={isOptional}
          name="pinCode"
          preset="integer"
          label={t('eInvoices.fields.pinCode')}
        />
      )}
    </FieldRow>
  );
};
