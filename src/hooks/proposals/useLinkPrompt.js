import {parseLinkAddress} from '@kaambahi/domain/documents/richText';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/** Returns a function that asks for an address until it is valid. It resolves to null on cancel. */
export function useLinkPrompt() {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  return async function promptForUrl(rejectedText) {
    const text = await dialogs.prompt({
      title: t('proposals.richText.link.title'),
      message: rejectedText && t('proposals.richText.link.invalid'),
      label: t('proposals.richText.link.address'),
      confirmLabel: t('common.add'),
      preset: 'verbatim',
      initialValue: rejectedText,
      isRequired: true,
    });
    if (text === null) {
      return null;
    }
    return parseLinkAddress(text) ?? promptForUrl(text);
  };
}
