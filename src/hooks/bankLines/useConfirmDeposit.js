import {formatRupees, subtractMoney} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useBankLineActions} from './useBankLines';

/** Returns `confirmDeposit(line, suggestion)`. */
export function useConfirmDeposit() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {confirmLine} = useBankLineActions();

  return async function confirmDeposit(line, suggestion) {
    const {kind, clientId, receiptIds, allocations, remainder} = suggestion;
    await confirmLine(line.id, {clientId, receiptIds, allocations, remainder});
    const amount = formatRupees(subtractMoney(line.unmatchedAmount, remainder));
    const messageKey =
      kind === 'recorded' ? 'bankLines.linked' : 'payments.recorded';
    dialogs.showToast({message: t(messageKey, {amount})});
  };
}
