import {setPasswordSchema} from '@kaambahi/domain/schemas/accounts';
import {Card, FormPage, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {useSessionActions} from '~hooks/useSession';
import {CodeSentNotice} from './components/CodeSentNotice';

export const SetPasswordScreen = ({route}) => {
  const {t} = useTranslation();
  const {purpose, email} = route.params;
  const {setPassword} = useSessionActions();
  const form = useForm({
    schema: setPasswordSchema,
    initialValues: {email, code: '', password: ''},
    onSubmit: setPassword,
  });

  return (
    <FormPage
      form={form}
      title={t(`auth.${purpose}.title`)}
      submitLabel={t('auth.savePassword')}
      confirmsDiscard={false}>
      <CodeSentNotice email={email} />
      <Card>
        <TextField name="code" label={t('auth.code')} preset="code" />
        <TextField
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.newPasswordHint')}
          preset="newPassword"
          returnKeyType="go"
          onSubmitEditing={() => form.submit()}
        />
      </Card>
    </FormPage>
  );
};
