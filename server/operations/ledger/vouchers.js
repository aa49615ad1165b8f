import {VOUCHER_PREFIXES} from '@kaambahi/domain/documents/numbering';
import {getFirstOpenDate} from '@kaambahi/domain/gst/periods';
import {buildVoucher} from '@kaambahi/domain/ledger/advances';
import {
  calculateUnallocated,
  calculateUnallocatedInr,
} from '@kaambahi/domain/ledger/receipts';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {loadPeriodLocks} from '../gstReturns/periods.js';
import {takeDocumentNumber} from '../numbering.js';

/** Skips a prefix that the organisation's own documents have, or had. */
async function chooseVoucherPrefix({store, orgId}, organisation, type) {
  const {invoicePrefix, quotePrefix} = organisation;
  for (let attempt = 1; ; attempt += 1) {
    const prefix = `${VOUCHER_PREFIXES[type]}${attempt > 1 ? attempt : ''}`;
    const {hasDocuments} = await store.ledger.findNumberUses(
      orgId,
      `${prefix}/`,
    );
    if (!hasDocuments && ![invoicePrefix, quotePrefix].includes(prefix)) {
      return prefix;
    }
  }
}

export const takeVoucherNumber = async (context, organisation, {type, date}) =>
  takeDocumentNumber(context, organisation, {
    type,
    date,
    prefix: await chooseVoucherPrefix(context, organisation, type),
  });

/** Returns the fields that make a receipt an advance, for what the transfer's allocations leave. */
export async function issueReceiptVoucher(context, organisation, transfer) {
  const {clientId, date, onAccount} = transfer;
  const client = await context.store.clients.find(context.orgId, clientId);
  const advance = {
    date,
    cash: calculateUnallocated(transfer),
    cashInr: calculateUnallocatedInr(transfer),
  };
  return {
    voucher: buildVoucher(advance, onAccount, {
      organisation,
      client,
    }),
    returnDate: getFirstOpenDate(date, await loadPeriodLocks(context)),
    voucherNumber: await takeVoucherNumber(context, organisation, {
      type: 'receipt_voucher',
      date,
    }),
  };
}

/** Keeps a document from ever sharing a voucher's number. */
export async function assertPrefixesUnused({store, orgId}, changes) {
  const prefixes = _.pick(changes, ['invoicePrefix', 'quotePrefix']);
  for (const [field, prefix] of Object.entries(prefixes)) {
    const {hasVouchers} = await store.ledger.findNumberUses(
      orgId,
      `${prefix}/`,
    );
    if (hasVouchers) {
      throw new Refusal('prefix_used_by_vouchers', {prefix}, {field});
    }
  }
}
