import {getOrganisationSchema} from '@kaambahi/domain/schemas/organisation';
import {useNavigation} from '@react-navigation/native';
import {FormPage} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisationForm} from '~hooks/settings/useOrganisationForm';

export const OrganisationFormPage = ({
  getSchema = getOrganisationSchema,
  ...pageProps
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const form = useOrganisationForm({
    getSchema,
    onSaved() {
      dialogs.showToast({message: t('settings.saved')});
      navigation.goBack();
    },
  });

  return <FormPage form={form} {...pageProps} />;
};
