import {formatRupees, subtractMoney} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateMoneyOnce} from '../payments/useCreateMoneyOnce';
import {useBankLineActions} from './useBankLines';

/** Returns `confirmDeposit(line, suggestion)`. */
export function useConfirmDeposit() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {confirmLine} = useBankLineActions();
  const {createOnce} = useCreateMoneyOnce();

  return async function confirmDeposit(line, suggestion) {
    const {kind, clientId, receiptIds, allocations, remainder} = suggestion;
    await createOnce(id =>
      confirmLine(line.id, {id, clientId, receiptIds, allocations, remainder}),
    );
    const amount = formatRupees(subtractMoney(line.unmatchedAmount, remainder));
    const messageKey =
      kind === 'recorded' ? 'bankLines.linked' : 'payments.recorded';
    dialogs.showToast({message: t(messageKey, {amount})});
  };
}
