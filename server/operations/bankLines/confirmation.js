import {applyConfirmation, selectReports} from '@kaambahi/domain/bank/lines';
import {
  findUtr,
  inferPaymentMethod,
  sharesReference,
} from '@kaambahi/domain/bank/narration';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {lockDocument} from '../documents/reading.js';
import {resolveReport} from '../paymentLinks/settlement.js';
import {recordReceipt} from '../receipts.js';
import {findBankLine, getBankLine} from './reading.js';
import {lockBankLine, saveBankLine} from './status.js';

const listAllWaitingReports = ({store, orgId}) =>
  store.paymentReports.list(orgId, {status: 'waiting'});

/** An invoice's lock guards its reports, so those reported with this reference are locked too. */
async function lockInvoices(context, line, allocations) {
  const reports = await listAllWaitingReports(context);
  const invoiceIds = _.map(
    [
      ...allocations,
      ...reports.filter(report => sharesReference(line, report)),
    ],
    'invoiceId',
  );
  const invoicesById = {};
  for (const invoiceId of _.uniq(invoiceIds).sort()) {
    invoicesById[invoiceId] = await lockDocument(context, invoiceId);
  }
  return invoicesById;
}

function assertAllocationsCurrent({clientId, allocations}, invoicesById) {
  for (const {invoiceId, expectedBalance} of allocations) {
    const invoice = invoicesById[invoiceId];
    if (invoice.clientId !== clientId) {
      throw new Refusal('invoice_of_other_client');
    }
    if (expectedBalance && expectedBalance !== invoice.balance) {
      throw new Refusal('suggestion_stale');
    }
  }
}

/** Returns the payment that `allocation` names or repeats, or undefined if it needs a new one. */
function findRecordedPayment(line, allocation, unlinkedPayments) {
  const {paymentId, invoiceId, amount} = allocation;
  const payment = _.filter(unlinkedPayments, {invoiceId, amount}).find(
    candidate =>
      paymentId ? candidate.id === paymentId : sharesReference(line, candidate),
  );
  if (paymentId && !payment) {
    throw new Refusal('suggestion_stale');
  }
  return payment;
}

/** Returns a payment for each allocation, recording those that do not exist yet. */
async function ensurePayments(context, line, allocations, reference) {
  const {store, orgId} = context;
  const unlinkedPayments = await store.bankLines.listUnlinkedPayments(orgId, {
    invoiceIds: _.map(allocations, 'invoiceId'),
  });
  const payments = allocations.map(allocation =>
    findRecordedPayment(line, allocation, unlinkedPayments),
  );
  const newAllocations = allocations.filter(
    (allocation, index) => !payments[index],
  );
  if (newAllocations.length === 0) {
    return payments;
  }
  const receipt = await recordReceipt(context, {
    clientId: line.clientId,
    date: line.date,
    method: inferPaymentMethod(line.narration),
    reference,
    allocations: newAllocations,
  });
  return [..._.compact(payments), ...receipt.items];
}

/** Records or links the deposit's payments, and settles the reports that describe it. */
export async function confirmBankLine(context, {id, ...input}) {
  const {allocations} = input;
  const invoicesById = await lockInvoices(
    context,
    await findBankLine(context, id),
    allocations,
  );
  const clientId =
    input.clientId ?? invoicesById[allocations[0].invoiceId].clientId;
  const confirmation = {...input, clientId};
  const line = applyConfirmation(await lockBankLine(context, id), confirmation);
  assertAllocationsCurrent(confirmation, invoicesById);

  const clientReports = (await listAllWaitingReports(context)).filter(
    report => invoicesById[report.invoiceId]?.clientId === clientId,
  );
  const reports = selectReports(line, allocations, clientReports);
  const reference = findUtr(line) ?? reports[0]?.reference ?? line.reference;
  const payments = await ensurePayments(context, line, allocations, reference);

  for (const report of reports) {
    const payment =
      _.find(payments, {invoiceId: report.invoiceId}) ?? payments[0];
    await resolveReport(context, report, 'confirmed', payment.id);
  }
  await context.store.bankLines.linkPayments(
    context.orgId,
    id,
    _.map(payments, 'id'),
  );
  await saveBankLine(context, line);
  return getBankLine(context, {id});
}
