import {
  addMatchedAmount,
  removeMatchedAmount,
} from '@kaambahi/domain/bank/lines';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {requireRecord} from '../records.js';
import {getBankLine} from './reading.js';

/** Lock any invoices first. */
export const lockBankLine = async ({store, orgId}, id) =>
  requireRecord(await store.bankLines.lock(orgId, id));

export async function saveBankLine(context, line) {
  await context.store.bankLines.updateState(line);
  announceChange(context, 'bankLines', FINANCE_TEAM);
}

async function changeStatus(context, id, status) {
  const line = await lockBankLine(context, id);
  if (line.status === 'confirmed') {
    throw new Refusal('bank_line_resolved', {status: line.status});
  }
  await saveBankLine(context, {...line, status});
  return getBankLine(context, {id});
}

export const ignoreBankLine = (context, {id}) =>
  changeStatus(context, id, 'ignored');

export const restoreBankLine = (context, {id}) =>
  changeStatus(context, id, 'open');

/** `match` is `{clientId, amount}`. */
export const matchBankLine = async (context, id, match) =>
  saveBankLine(
    context,
    addMatchedAmount(await lockBankLine(context, id), match),
  );

/** Reopens the deposit of a receipt, if it has one, for the `amount` that was voided. */
export async function reopenBankLine(context, {bankLineId}, amount) {
  if (bankLineId) {
    const line = await lockBankLine(context, bankLineId);
    await saveBankLine(context, removeMatchedAmount(line, amount));
  }
}
