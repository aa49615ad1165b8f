import {
  assertAnotherPart,
  getReferenceDigits,
  hasReference,
  isSameReference,
  mayIdentifyTransfer,
} from '@kaambahi/domain/ledger/references';
import {requireRecord} from '../records.js';

/** Clients quote an invoice's number with every instalment, so it identifies none of them. */
export async function identifiesTransfer({store, orgId}, reference) {
  if (!mayIdentifyTransfer(reference)) {
    return false;
  }
  const numbers = await store.ledger.listNumbersByDigits(
    orgId,
    getReferenceDigits(reference),
  );
  return !numbers.some(({number}) => isSameReference(number, reference));
}

/** Lists the client's standing receipts of the transfer that `reference` identifies. */
export async function listTransferParts(context, {clientId, reference}) {
  const {store, orgId} = context;
  if (!mayIdentifyTransfer(reference)) {
    return [];
  }
  const candidates = await store.receipts.listStandingByDigits(
    orgId,
    clientId,
    getReferenceDigits(reference),
  );
  const receipts = candidates.filter(receipt =>
    hasReference(receipt, reference),
  );
  // Checked last, because it reads every document's number.
  return receipts.length > 0 && (await identifiesTransfer(context, reference))
    ? receipts
    : [];
}

export async function getRecordedTransfer(context, {id, reference}) {
  requireRecord(await context.store.clients.find(context.orgId, id));
  return {items: await listTransferParts(context, {clientId: id, reference})};
}

export const assertTransferUnrecorded = async (context, transfer) =>
  assertAnotherPart(transfer, await listTransferParts(context, transfer));
