import {AppText, Card, RequestState} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useLogo} from '~hooks/settings/useLogo';
import {LogoPicker} from '~screens/organisation/components/LogoPicker';

export const LogoCard = () => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {imageUri, request, saveLogo} = useLogo();

  const confirmRemoval = () =>
    dialogs.confirm({
      title: t('settings.logo.removeTitle'),
      message: t('settings.logo.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });

  async function changeLogo(file) {
    if (file || (await confirmRemoval())) {
      await saveLogo(file);
      dialogs.showToast({
        message: t(file ? 'settings.logo.saved' : 'settings.logo.removed'),
      });
    }
  }

  return (
    <Card>
      {request.hasData ? (
        <LogoPicker imageUri={imageUri} onChange={changeLogo} />
      ) : (
        <RequestState request={request} />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('settings.logo.hint')}
      </AppText>
    </Card>
  );
};
