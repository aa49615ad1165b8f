import {signInSchema} from '@kaambahi/domain/schemas/accounts';
import {useRef} from 'react';
import {View} from 'react-native';
import {Form, FormError, Notice, SubmitButton, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {useSession, useSessionActions} from '~hooks/useSession';
import {PasswordLinks} from './components/PasswordLinks';
import {PrivacyLink} from './components/PrivacyLink';
import {SsoButton} from './components/SsoButton';
import {WelcomePage} from './components/WelcomePage';

export const SignInScreen = () => {
  const {t} = useTranslation();
  const {hasExpired} = useSession();
  const {signIn} = useSessionActions();
  const passwordRef = useRef(null);
  const form = useForm({
    schema: signInSchema,
    initialValues: {email: '', password: ''},
    onSubmit: signIn,
  });

  return (
    <WelcomePage>
      <Form form={form}>
        {hasExpired && <Notice message={t('auth.sessionExpired')} />}
        <TextField
          name="email"
          label={t('auth.email')}
          preset="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <TextField
          ref={passwordRef}
          name="password"
          label={t('auth.password')}
          preset="password"
          returnKeyType="go"
          onSubmitEditing={() => form.submit()}
        />
        <FormError />
        <SubmitButton label={t('auth.signIn')} />
      </Form>
      <SsoButton />
      <View>
        <PasswordLinks email={form.values.email} />
        <PrivacyLink />
      </View>
    </WelcomePage>
  );
};
