import {formatRupees} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';

/** Returns the FormSheet props of an adjustment of `kind`, which `saveAdjustment(fields)` records. */
export function useAdjustmentSheet({
  kind,
  schema,
  initialValues,
  saveAdjustment,
  onClose,
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const form = useForm({
    schema,
    initialValues,
    async onSubmit(fields) {
      const {amount} = await saveAdjustment(fields);
      dialogs.showToast({
        message: t(`creditNotes.${kind}.done`, {amount: formatRupees(amount)}),
      });
      onClose();
    },
  });

  return {
    form,
    onClose,
    title: t(`creditNotes.${kind}.title`),
    submitLabel: t(`creditNotes.${kind}.save`),
  };
}
