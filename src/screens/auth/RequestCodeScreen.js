import {codeRequestSchema} from '@kaambahi/domain/schemas/accounts';
import {AppText, Card, FormPage, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useForm} from '~hooks/forms/useForm';
import {useSessionActions} from '~hooks/useSession';

export const RequestCodeScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {purpose} = route.params;
  const {requestCode} = useSessionActions();
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: {email: route.params.email},
    async onSubmit({email}) {
      await requestCode(email);
      navigation.navigate('SetPassword', {purpose, email});
    },
  });

  return (
    <FormPage
      form={form}
      title={t(`auth.${purpose}.title`)}
      submitLabel={t('auth.sendCode')}
      confirmsDiscard={false}>
      <Card>
        <AppText color="textSecondary">{t(`auth.${purpose}.intro`)}</AppText>
        <TextField
          name="email"
          label={t('auth.email')}
          preset="email"
          returnKeyType="send"
          onSubmitEditing={() => form.submit()}
        />
      </Card>
    </FormPage>
  );
};
