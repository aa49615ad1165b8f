import {useNavigation} from '@react-navigation/native';
import {Card, FormPage, SegmentedField, TextField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useMemberForm} from '~hooks/members/useMemberForm';
import {RateFields} from './RateFields';

const ROLES_BY_ACCESS = ['member', 'manager', 'admin'];

export const MemberForm = ({member}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const form = useMemberForm({
    member,
    onSaved({name, email, isInvited}) {
      const additionKey = isInvited
        ? 'members.invitation.queued'
        : 'members.reactivation.done';
      dialogs.showToast({
        message: t(member ? 'members.saved' : additionKey, {name, email}),
      });
      navigation.goBack();
    },
  });

  return (
    <FormPage
      form={form}
      title={t(member ? 'members.edit' : 'members.invite')}
      submitLabel={t(member ? 'common.save' : 'members.invitation.send')}>
      <Card>
        <TextField name="name" label={t('members.fields.name')} preset="name" />
        <TextField
          name="email"
          label={t('members.fields.email')}
          hint={t(member ? 'members.hints.fixedEmail' : 'members.hints.email')}
          preset="email"
          autoComplete="off"
          isDisabled={Boolean(member)}
        />
      </Card>
      <Card>
        <SegmentedField
          name="role"
          label={t('members.fields.role')}
          hint={t(`members.roleDescriptions.${form.values.role}`)}
          options={ROLES_BY_ACCESS.map(value => ({
            value,
            label: t(`menu.roles.${value}`),
          }))}
        />
      </Card>
      <RateFields member={member} />
    </FormPage>
  );
};
