import {TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {GstinStateFields} from '~screens/fields/GstinStateFields';

export const CompanyFields = () => {
  const {t} = useTranslation();

  return (
    <>
      <TextField
        name="name"
        label={t('organisation.fields.name')}
        preset="name"
      />
      <GstinStateFields gstinHint={t('organisation.hints.gstin')} />
      <TextField
        name="address"
        label={t('organisation.fields.address')}
        preset="multiline"
      />
    </>
  );
};
