import {getUsedAmount} from '@kaambahi/domain/ledger/allocations';
import {formatMoney} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '../forms/useForm';
import {useCreateMoneyOnce} from './useCreateMoneyOnce';

/**
 * Returns the FormSheet props of a sheet whose `saveAdjustment(fields)` records one
 * allocation. `textKey` names its `title`, `save` and `done` texts.
 */
export function useAdjustmentSheet({
  textKey,
  schema,
  initialValues,
  confirmSave = () => true,
  saveAdjustment,
  onClose,
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createOnce} = useCreateMoneyOnce();
  const form = useForm({
    schema,
    initialValues,
    async onSubmit(fields) {
      if (!(await confirmSave(fields))) {
        return;
      }
      const saved = await createOnce(id => saveAdjustment({...fields, id}));
      const amount = formatMoney(getUsedAmount(saved), saved.currency);
      dialogs.showToast({message: t(`${textKey}.done`, {amount})});
      onClose();
    },
  });

  return {
    form,
    onClose,
    title: t(`${textKey}.title`),
    submitLabel: t(`${textKey}.save`),
  };
}
