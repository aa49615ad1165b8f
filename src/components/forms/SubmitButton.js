import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {Button} from '../buttons/Button';

/** Submits the enclosing form. `intent` tells `onSubmit` which button was pressed. */
export const SubmitButton = ({label, intent, isDisabled, ...buttonProps}) => {
  const {t} = useTranslation();
  const form = useFormContext();
  const isBusy = form.isSubmitting && form.intent === intent;

  return (
    <Button
      variant="main"
      label={label ?? t('common.save')}
      isBusy={isBusy}
      isDisabled={isDisabled || (form.isSubmitting && !isBusy)}
      onPress={() => form.submit(intent)}
      {...buttonProps}
    />
  );
};
