import {isFullCode} from '@kaambahi/domain/eInvoices/details';
import {parseReportableCode} from '@kaambahi/domain/gst/hsnCodes';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {usePortalDetails} from './usePortalDetails';

const getLineName = line => line?.description.split('\n')[0];

/** Options for the prompt for a missing code, which an e-invoice cannot skip or shorten. */
export const getFullCodeOptions = t => ({
  getError: text =>
    isFullCode(parseReportableCode(text)) ? null : t('eInvoices.codes.invalid'),
  skipLabel: null,
});

/**
 * Returns a function that asks for what a draft needs to get its IRN. It resolves to null if the
 * draft cannot be issued, or else to the options that the prompt for a missing code must take.
 */
export function useEInvoicePrompt() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {findEInvoiceClient, requestClientDetails} = usePortalDetails();

  return async function requestEInvoiceDetails(draft) {
    const client = await findEInvoiceClient(draft);
    if (!client) {
      return {};
    }
    const [codedLines, uncodedLines] = _.partition(draft.lines, 'hsnSac');
    const shortLine = codedLines.find(({hsnSac}) => !isFullCode(hsnSac));
    if (shortLine) {
      await dialogs.alert({
        title: t('eInvoices.codes.shortTitle'),
        message: t('eInvoices.codes.shortMessage', {
          name: getLineName(shortLine),
          code: shortLine.hsnSac,
        }),
      });
      return null;
    }
    if (!(await requestClientDetails(client))) {
      return null;
    }
    return {
      message: t('eInvoices.codes.message', {
        count: uncodedLines.length,
        name: getLineName(uncodedLines[0]),
      }),
      ...getFullCodeOptions(t),
    };
  };
}
