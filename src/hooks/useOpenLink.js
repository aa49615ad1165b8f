import {Linking} from 'react-native';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/** Returns a function that hands a URL to the browser, the dialler or a mail app. */
export function useOpenLink() {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  return url =>
    Linking.openURL(url).catch(() =>
      dialogs.showToast({message: t('links.noApp'), tone: 'danger'}),
    );
}
