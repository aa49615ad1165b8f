import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import {Button} from '~components';
import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useSsoActions, useSsoConfig} from '~hooks/auth/useSso';

export const SsoButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sso} = useDevice();
  const {showToast} = useDialogs();
  const {signInWithSso} = useSsoActions();
  const config = useSsoConfig();

  async function requestIdToken() {
    try {
      return await sso.authorize(config);
    } catch {
      showToast({message: t('auth.sso.failed'), tone: 'danger'});
      return null;
    }
  }

  async function signIn() {
    const idToken = await requestIdToken();
    if (!idToken) {
      return;
    }
    try {
      await signInWithSso({idToken});
    } catch (error) {
      if (error.code !== 'sso_code_required') {
        throw error;
      }
      navigation.navigate('SsoCode', {idToken, email: error.params.email});
    }
  }

  return (
    config && (
      <Button
        variant="secondary"
        icon={Building}
        label={t('auth.sso.action')}
        onPress={signIn}
      />
    )
  );
};
