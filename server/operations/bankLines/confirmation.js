import {
  applyTypedReference,
  assertLineOpen,
  calculateNewAmounts,
  findLineReport,
  getLineReference,
  getReceiptFilter,
  repeatsDeposit,
} from '@kaambahi/domain/bank/lines';
import {
  findUtr,
  inferPaymentMethod,
  sharesReference,
} from '@kaambahi/domain/bank/narration';
import {separateRecorded} from '@kaambahi/domain/bank/recordedShares';
import {
  buildRecordedRefusal,
  getBankReference,
} from '@kaambahi/domain/ledger/references';
import {
  isGreater,
  isPositive,
  subtractMoney,
  sumMoneyBy,
} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {lockInvoices, lockLedger} from '../ledger/locks.js';
import {postOwnCredits, publishLedgerChange} from '../ledger/posting.js';
import {
  allocateTransfer,
  findClientCurrency,
  voidReplacedReceipt,
} from '../ledger/receipts.js';
import {identifiesTransfer} from '../ledger/references.js';
import {resolveReport} from '../paymentLinks/reports.js';
import {requireRecord} from '../records.js';
import {getBankLine} from './reading.js';
import {lockBankLine, matchBankLine} from './status.js';

function assertBalancesCurrent({clientId, allocations}, invoicesById) {
  for (const {invoiceId, expectedBalance} of allocations) {
    const invoice = requireRecord(invoicesById[invoiceId]);
    if (invoice.clientId !== clientId) {
      throw new Refusal('invoice_of_other_client');
    }
    if (expectedBalance && expectedBalance !== invoice.balance) {
      throw new Refusal('suggestion_stale');
    }
  }
}

/** Refuses to record again what one of `receipts` already records under the line's reference. */
async function assertDepositUnrecorded(context, line, receipts, {remainder}) {
  const recorded = [];
  for (const receipt of receipts) {
    const isSameTransfer = receipt.bankLineId
      ? repeatsDeposit(line, receipt)
      : sharesReference(line, receipt);
    if (
      isSameTransfer &&
      (await identifiesTransfer(context, getBankReference(receipt)))
    ) {
      recorded.push(receipt);
    }
  }
  if (isGreater(sumMoneyBy(recorded, 'receivedInr'), remainder)) {
    throw buildRecordedRefusal(recorded[0]);
  }
}

async function recordDeposit(context, line, transfer) {
  const {store, orgId} = context;
  const report = findLineReport(
    line,
    transfer.allocations,
    await store.paymentReports.listWaitingByClient(orgId, transfer.clientId),
  );
  await allocateTransfer(context, await store.organisations.find(orgId), {
    ...transfer,
    date: line.date,
    method: inferPaymentMethod(line.narration),
    reference:
      transfer.reference ??
      findUtr(line) ??
      report?.reference ??
      line.reference,
    bankLineId: line.id,
    isWhole: true,
  });
}

/** Confirms the reports whose reference is anywhere in the line, which is more than its receipt keeps. */
async function settleQuotedReports(context, line, clientId) {
  const {store, orgId} = context;
  const receipts = await store.receipts.listStandingByBankLines(orgId, [
    line.id,
  ]);
  const reports = await store.paymentReports.listWaitingByClient(
    orgId,
    clientId,
  );
  for (const report of reports.filter(other => sharesReference(line, other))) {
    const receipt = _.find(receipts, {shares: [{invoiceId: report.invoiceId}]});
    await resolveReport(context, report, receipt ?? receipts[0]);
  }
}

async function findClientId({store, orgId}, {allocations: [{invoiceId}]}) {
  const invoice = await store.documents.findSummary(orgId, invoiceId);
  return requireRecord(invoice).clientId;
}

/** Links the deposit to the receipts that record it, and records the rest as a new one. */
export async function confirmBankLine(context, {lineId, ...fields}) {
  const {store, orgId} = context;
  const clientId = fields.clientId ?? (await findClientId(context, fields));
  const confirmation = {...fields, clientId};
  await lockLedger(context, clientId);
  const replaced =
    confirmation.replacesId &&
    (await voidReplacedReceipt(context, confirmation));
  const invoicesById = await lockInvoices(context, confirmation.allocations);
  const line = await lockBankLine(context, lineId);
  assertLineOpen(line);
  assertBalancesCurrent(confirmation, invoicesById);

  const typedLine = applyTypedReference(line, confirmation);
  const receipts = await store.receipts.listForMatching(orgId, {
    ...getReceiptFilter([line, typedLine]),
    clientId,
  });
  const {linkedReceipts, allocations} = separateRecorded(
    line,
    confirmation,
    receipts,
  );
  const currency = await findClientCurrency(context, clientId, [
    ...Object.values(invoicesById),
    ...receipts,
  ]);
  const transfer = {...confirmation, allocations, currency};
  const amounts = calculateNewAmounts(line, linkedReceipts, transfer);
  for (const receipt of linkedReceipts) {
    await store.receipts.updateState({
      ...receipt,
      bankLineId: lineId,
      bankReference: getLineReference(typedLine),
    });
  }
  if (isPositive(amounts.amount)) {
    await assertDepositUnrecorded(
      context,
      typedLine,
      _.difference(receipts, linkedReceipts),
      confirmation,
    );
    await recordDeposit(context, line, {...transfer, ...amounts});
  }

  await postOwnCredits(context, replaced?.shares);
  await settleQuotedReports(context, line, clientId);
  await matchBankLine(context, lineId, {
    clientId,
    amount: subtractMoney(line.unmatchedAmount, confirmation.remainder),
  });
  publishLedgerChange(context);
  return getBankLine(context, line);
}
