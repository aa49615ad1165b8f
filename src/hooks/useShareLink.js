import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useErrorMessage} from './useErrorMessage';
import {useOrganisation} from './useSession';

/**
 * Returns a function that opens the share sheet with the `{url}` of `getLink()`, or says why it
 * cannot, and resolves to whether it was shared. `textKey` has a `title`, a `message` and a
 * `failed` text, which take `values`.
 */
export function useShareLink(textKey, getLink, values) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const dialogs = useDialogs();
  const organisation = useOrganisation();
  const getErrorMessage = useErrorMessage();

  return async function shareLink() {
    try {
      const {url} = await getLink();
      const replace = {...values, seller: organisation.name, url};
      return await share.shareText({
        title: t(`${textKey}.title`, {replace}),
        message: t(`${textKey}.message`, {replace}),
      });
    } catch (error) {
      dialogs.alert({
        title: t(`${textKey}.failed`),
        message: getErrorMessage(error),
      });
      return false;
    }
  };
}
