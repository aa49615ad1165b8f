import MailCheck from 'lucide-react-native/icons/mail-check';
import {Notice} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useSessionActions} from '~hooks/useSession';

export const CodeSentNotice = ({email}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {requestCode} = useSessionActions();

  async function resendCode() {
    await requestCode(email);
    dialogs.showToast({message: t('auth.codeResent')});
  }

  return (
    <Notice
      icon={MailCheck}
      title={t('auth.checkMail')}
      message={t('auth.codeSent', {email})}
      action={{label: t('auth.resendCode'), onPress: resendCode}}
    />
  );
};
