import {SwitchField, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

export const BankFields = () => {
  const {t} = useTranslation();
  const hasUpiId = useFormSelector(({values}) => Boolean(values.upiId));
  const hasAccountNumber = useFormSelector(({values}) =>
    Boolean(values.bankAccountNumber),
  );

  return (
    <>
      <TextField
        name="upiId"
        label={t('organisation.fields.upiId')}
        hint={t('organisation.hints.upiId')}
        preset="email"
        autoComplete="off"
        isOptional
      />
      {hasUpiId && (
        <SwitchField
          name="isUpiMerchant"
          label={t('organisation.fields.isUpiMerchant')}
          hint={t('organisation.hints.isUpiMerchant')}
        />
      )}
      <TextField
        name="bankName"
        label={t('organisation.fields.bankName')}
        preset="name"
        isOptional
      />
      <TextField
        name="bankAccountName"
        label={t('organisation.fields.bankAccountName')}
        preset="name"
        isOptional
      />
      <TextField
        name="bankAccountNumber"
        label={t('organisation.fields.bankAccountNumber')}
        preset="integer"
        isOptional
      />
      <TextField
        name="bankIfsc"
        label={t('organisation.fields.bankIfsc')}
        preset="uppercase"
        isOptional={!hasAccountNumber}
      />
    </>
  );
};
