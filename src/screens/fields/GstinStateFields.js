import {getGstinStateCode} from '@kaambahi/domain/gst/gstin';
import {TextField} from '~components';
import {StateField} from '~components/forms/StateField';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** Binds `gstin` and `stateCode`. The form's `onSubmit` should call useConfirmGstin. */
export const GstinStateFields = ({isGstinRequired, gstinHint, stateHint}) => {
  const {t} = useTranslation();
  const setValue = useFormSelector(form => form.setValue);

  function fillState(gstin) {
    const stateCode = getGstinStateCode(gstin);
    if (stateCode) {
      setValue('stateCode', stateCode);
    }
  }

  return (
    <>
      <TextField
        isOptional={!isGstinRequired}
        name="gstin"
        label={t('clients.fields.gstin')}
        hint={gstinHint}
        preset="uppercase"
        onChange={fillState}
      />
      <StateField
        name="stateCode"
        label={t('clients.fields.state')}
        hint={stateHint}
      />
    </>
  );
};
