import {passwordChangeSchema} from '@kaambahi/domain/schemas/profile';
import {FormSheet, TextField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useProfileActions} from '~hooks/settings/useProfileActions';
import {useForm} from '~hooks/forms/useForm';

export const PasswordSheet = ({onClose}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {changePassword} = useProfileActions();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: {currentPassword: '', newPassword: ''},
    async onSubmit(fields) {
      await changePassword(fields);
      dialogs.showToast({message: t('settings.password.changed')});
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.password.title')}
      subtitle={t('settings.password.subtitle')}
      submitLabel={t('settings.password.submit')}
      onClose={onClose}>
      <TextField
        name="currentPassword"
        label={t('settings.password.current')}
        preset="password"
      />
      <TextField
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('settings.password.hint')}
        preset="newPassword"
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
};
