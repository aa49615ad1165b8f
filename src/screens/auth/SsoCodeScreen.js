import {ssoCodeSchema} from '@kaambahi/domain/schemas/accounts';
import {Card, FormPage, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSsoActions} from '~hooks/auth/useSso';
import {useForm} from '~hooks/forms/useForm';
import {CodeSentNotice} from './components/CodeSentNotice';

/** Links a company account whose provider does not vouch for its address. */
export const SsoCodeScreen = ({route}) => {
  const {t} = useTranslation();
  const {idToken, email} = route.params;
  const {signInWithSso} = useSsoActions();
  const form = useForm({
    schema: ssoCodeSchema,
    initialValues: {idToken, code: ''},
    onSubmit: signInWithSso,
  });

  return (
    <FormPage
      form={form}
      title={t('auth.sso.codeTitle')}
      submitLabel={t('auth.signIn')}
      confirmsDiscard={false}>
      <CodeSentNotice email={email} />
      <Card>
        <TextField
          name="code"
          label={t('auth.code')}
          hint={t('auth.sso.codeHint')}
          preset="code"
        />
      </Card>
    </FormPage>
  );
};
