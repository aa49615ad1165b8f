import {
  findSharedCode,
  listUncodedLineNumbers,
  parseReportableCode,
} from '@kaambahi/domain/gst/hsnCodes';
import _ from 'lodash';
import {useStore} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {items} from '~redux/slices/itemsSlice';
import {useEInvoicePrompt} from '../eInvoices/useEInvoicePrompt';
import {useItemActions} from '../items/useItems';
import {useOrganisation} from '../useSession';
import {useProblemText} from './useProblemText';

/** Returns `dialogs.prompt` with the field of an HSN or SAC. */
export function useCodeDialog() {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  return options =>
    dialogs.prompt({
      label: t('gstReturns.codePrompt.label'),
      preset: 'integer',
      getError: text =>
        parseReportableCode(text) ? null : t('gstReturns.codePrompt.invalid'),
      confirmLabel: t('gstReturns.codePrompt.confirm'),
      ...options,
    });
}

/**
 * Returns a function that asks for the HSN or SAC that a draft's lines lack, and first for what an
 * e-invoice needs. `draft` is `{clientId, lines, date?}`. It resolves
 * with `{hsnSac}`, with `{}` if none is needed or the user skips it, or with null on cancel.
 */
export function useCodePrompt() {
  const {t} = useTranslation();
  const openCodeDialog = useCodeDialog();
  const {gstin} = useOrganisation();
  const getProblemText = useProblemText();
  const store = useStore();
  const requestEInvoiceDetails = useEInvoicePrompt();
  const {updateItem} = useItemActions();

  // One code for several lines may not be right for each of their items.
  function findUncodedItem(lines) {
    const itemIds = _.uniq(_.map(_.reject(lines, 'hsnSac'), 'itemId'));
    const item = items.selectEntities(store.getState())[itemIds[0]];
    return itemIds.length === 1 && item && !item.hsnSac ? item : null;
  }

  return async function promptForCode(draft) {
    const {lines} = draft;
    const dialogOptions = await requestEInvoiceDetails(draft);
    if (!dialogOptions) {
      return null;
    }
    const lineNumbers = listUncodedLineNumbers(lines);
    if (!gstin || lineNumbers.length === 0) {
      return {};
    }
    const item = findUncodedItem(lines);
    const text = await openCodeDialog({
      title: t('gstReturns.codePrompt.title'),
      message: t('gstReturns.codePrompt.message', {
        ...getProblemText({code: 'hsn_missing', lineNumbers}),
        count: lineNumbers.length,
        name: lines[lineNumbers[0] - 1].description.split('\n')[0],
      }),
      hint: item && t('gstReturns.codePrompt.savedToItem', {name: item.name}),
      initialValue: findSharedCode(lines) ?? '',
      skipLabel: t('gstReturns.codePrompt.skip'),
      ...dialogOptions,
    });
    if (text === null) {
      return null;
    }
    const hsnSac = parseReportableCode(text);
    if (hsnSac && item) {
      await updateItem(item.id, {hsnSac});
    }
    return hsnSac ? {hsnSac} : {};
  };
}
