import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const BANK_FIELD_NAMES = [
  'upiId',
  'bankName',
  'bankAccountName',
  'bankAccountNumber',
  'bankIfsc',
];

export const BankFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <TextField
        name="upiId"
        label={t('organisation.fields.upiId')}
        hint={t('organisation.hints.upiId')}
        preset="email"
        autoComplete="off"
      />
      <TextField
        name="bankName"
        label={t('organisation.fields.bankName')}
        preset="name"
      />
      <TextField
        name="bankAccountName"
        label={t('organisation.fields.bankAccountName')}
        preset="name"
      />
      <TextField
        name="bankAccountNumber"
        label={t('organisation.fields.bankAccountNumber')}
        preset="integer"
      />
      <TextField
        name="bankIfsc"
        label={t('organisation.fields.bankIfsc')}
        preset="uppercase"
      />
    </>
  );
};
