import {profileSchema} from '@kaambahi/domain/schemas/profile';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProfileActions} from '~hooks/settings/useProfileActions';
import {useForm} from '~hooks/forms/useForm';

export const NameSheet = ({name, onClose}) => {
  const {t} = useTranslation();
  const {updateProfile} = useProfileActions();
  const form = useForm({
    schema: profileSchema,
    initialValues: {name},
    async onSubmit(fields) {
      await updateProfile(fields);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('settings.name.title')} onClose={onClose}>
      <TextField
        name="name"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        preset="name"
        autoComplete="name"
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
};
