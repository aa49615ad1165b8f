import {PACK_LINK_DAYS} from '@kaambahi/domain/accounting/pack';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import {packLinkSchema} from '@kaambahi/domain/schemas/accounting';
import {FormSheet, TextField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useForm} from '~hooks/forms/useForm';
import {useAccountingActions} from '~hooks/monthEnd/useAccounting';

export const PackMailSheet = ({month, lastRecipient = '', onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {mailPackLink} = useAccountingActions();
  const {createOnce} = useCreateOnce(({recipient}) =>
    t('emails.recipient', {to: recipient}),
  );
  const form = useForm({
    schema: packLinkSchema,
    initialValues: {month, to: lastRecipient},
    async onSubmit(fields) {
      const {recipient} = await createOnce(id => mailPackLink({...fields, id}));
      dialogs.showToast({message: t('emails.queued', {to: recipient})});
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('monthEnd.pack.mailTitle')}
      subtitle={formatMonth(month)}
      submitLabel={t('emails.send')}
      onClose={onClose}>
      <TextField
        name="to"
        preset="email"
        label={t('monthEnd.pack.recipient')}
        hint={t('monthEnd.pack.mailHint', {count: PACK_LINK_DAYS})}
      />
    </FormSheet>
  );
};
