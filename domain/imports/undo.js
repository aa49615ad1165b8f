export const UNDOABLE_KINDS = ['invoices', 'statement'];

function findInvoiceReason({balance, openingBalance, hasWaitingReport}) {
  if (balance !== openingBalance) {
    return 'settled';
  }
  return hasWaitingReport ? 'reported' : null;
}

const findCreditReason = ({amount, unapplied}) =>
  unapplied === amount ? null : 'used';

function findDepositReason({status, hasReceipts}) {
  if (hasReceipts) {
    return 'confirmed';
  }
  return status === 'open' ? null : status;
}

const REASON_FINDERS = {
  invoice: findInvoiceReason,
  credit: findCreditReason,
  deposit: findDepositReason,
};

/** Returns why a standing record of `recordKind` stays when its import is undone, or null. */
export const findKeepReason = (recordKind, record) =>
  REASON_FINDERS[recordKind](record);
