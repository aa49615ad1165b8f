import {useFormGetter, useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {Button} from '../buttons/Button';

/** Submits the enclosing form. `intent` tells `onSubmit` which button was pressed. */
export const SubmitButton = ({label, intent, isDisabled, ...buttonProps}) => {
  const {t} = useTranslation();
  const getForm = useFormGetter();
  const isSubmitting = useFormSelector(form => form.isSubmitting);
  const isBusy = useFormSelector(
    form => form.isSubmitting && form.intent === intent,
  );

  return (
    <Button
      variant="main"
      label={label ?? t('common.save')}
      isBusy={isBusy}
      isDisabled={isDisabled || (isSubmitting && !isBusy)}
      onPress={() => getForm().submit(intent)}
      {...buttonProps}
    />
  );
};
