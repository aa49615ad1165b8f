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
  const renderField = name => (
    <TextField
      isOptional
      name={name}
      preset="uppercase"
      label={t(`organisation.fields.${name}`)}
    />
  );

  return (
    <>
      {showsPan && renderField('pan')}
      {renderField('corporateId')}
      {renderField('udyamNumber')}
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
