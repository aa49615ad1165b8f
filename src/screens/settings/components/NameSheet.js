import {profileSchema} from '@kaambahi/domain/schemas/profile';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProfileActions} from '~hooks/settings/useProfileActions';
import {useRecordForm} from '~hooks/forms/useRecordForm';

export const NameSheet = ({member, onClose}) => {
  const {t} = useTranslation();
  const {updateProfile} = useProfileActions();
  const form = useRecordForm({
    record: member,
    schema: profileSchema,
    defaultValues: {name: ''},
    updateRecord: (id, changes) => updateProfile(changes),
    onSaved: onClose,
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
