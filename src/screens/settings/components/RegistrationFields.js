import {SwitchField, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

export const RegistrationFields = () => {
  const {t} = useTranslation();
  // A typed PAN stays in sight, so that its error can be corrected.
  const showsPan = useFormSelector(
    ({values}) => !values.gstin || Boolean(values.pan),
  );
  const showsSize = useFormSelector(({values}) =>
    Boolean(values.udyamNumber || values.isMicroOrSmall),
  );
  const renderField = (name, hint) => (
    <TextField
      isOptional
      name={name}
      preset="uppercase"
      label={t(`organisation.fields.${name}`)}
      hint={hint}
    />
  );

  return (
    <>
      {showsPan && renderField('pan')}
      {renderField('corporateId', t('organisation.hints.corporateId'))}
      {renderField('udyamNumber', t('organisation.hints.udyamNumber'))}
      {showsSize && (
        <SwitchField
          name="isMicroOrSmall"
          label={t('organisation.fields.isMicroOrSmall')}
          hint={t('organisation.hints.isMicroOrSmall')}
        />
      )}
    </>
  );
};
