import {formatRupees, sumMoneyBy} from '@kaambahi/domain/money';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useBankLineActions} from './useBankLines';

/** Returns `confirmDeposit(id, suggestion)`, which also takes allocations made by hand. */
export function useConfirmDeposit() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {confirmLine} = useBankLineActions();

  return async function confirmDeposit(
    id,
    {kind, clientId, allocations, remainder},
  ) {
    await confirmLine(id, {clientId, allocations, remainder});
    const amount = formatRupees(sumMoneyBy(allocations, 'amount'));
    const messageKey =
      kind === 'recorded' ? 'bankLines.linked' : 'payments.recorded';
    dialogs.showToast({message: t(messageKey, {amount})});
  };
}
