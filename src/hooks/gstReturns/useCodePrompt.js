import {
  findSharedCode,
  listUncodedLineNumbers,
  parseReportableCode,
} from '@kaambahi/domain/gst/hsnCodes';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '../useSession';
import {useProblemText} from './useProblemText';

/**
 * Returns a function that asks for the HSN or SAC that `lines` lack. It resolves
 * with `{hsnSac}`, with `{}` if none is needed or the user skips it, or with null on cancel.
 */
export function useCodePrompt() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {gstin} = useOrganisation();
  const getProblemText = useProblemText();

  return async function promptForCode(lines) {
    const lineNumbers = listUncodedLineNumbers(lines);
    if (!gstin || lineNumbers.length === 0) {
      return {};
    }
    const text = await dialogs.prompt({
      title: t('gstReturns.codePrompt.title'),
      message: t('gstReturns.codePrompt.message', {
        ...getProblemText({code: 'hsn_missing', lineNumbers}),
        count: lineNumbers.length,
        name: lines[lineNumbers[0] - 1].description.split('\n')[0],
      }),
      label: t('gstReturns.codePrompt.label'),
      preset: 'integer',
      initialValue: findSharedCode(lines) ?? '',
      getError: typedText =>
        parseReportableCode(typedText)
          ? null
          : t('gstReturns.codePrompt.invalid'),
      confirmLabel: t('gstReturns.codePrompt.confirm'),
      skipLabel: t('gstReturns.codePrompt.skip'),
    });
    if (text === null) {
      return null;
    }
    return text ? {hsnSac: parseReportableCode(text)} : {};
  };
}
