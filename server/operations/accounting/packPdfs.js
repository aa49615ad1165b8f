import {isErased} from '@kaambahi/domain/ledger/allocations';
import {isOpeningMoney} from '@kaambahi/domain/ledger/openingMoney';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';
import {getDocumentPdf} from '../documents/pdf.js';
import {getReceiptPdf} from '../ledger/pdf.js';

const DOCUMENT_DIRECTORIES = {invoice: 'Invoices', credit_note: 'Credit notes'};

/** Everything numbered is listed even if it was cancelled, so that no series has a gap. */
function listSources({period, documents, receipts, allocations}) {
  const isInPeriod = ({date}) => matchesRange(date, period.from, period.to);
  const toReceiptSource = input => ({
    directory: 'Receipts',
    getPdf: getReceiptPdf,
    input,
  });
  return [
    ..._.reject(documents, 'isImported').map(({id, type}) => ({
      directory: DOCUMENT_DIRECTORIES[type],
      getPdf: getDocumentPdf,
      input: {id, omitsTimesheet: true},
    })),
    ..._.reject(receipts.filter(isInPeriod), isOpeningMoney)
      .filter(receipt => receipt.voucherNumber || !isErased(receipt))
      .map(({id}) => toReceiptSource({id})),
    ..._.filter(allocations.filter(isInPeriod), 'voucherNumber').map(
      ({id, receiptId}) => toReceiptSource({id: receiptId, refundId: id}),
    ),
  ];
}

/** Yields the month's PDFs one at a time, so that a pack takes one slot of a worker's queue. */
export async function* generatePdfFiles(context, books) {
  // Plain receipts of one client and day have the same name.
  const countsByName = new Map();
  for (const {directory, getPdf, input} of listSources(books)) {
    const {name, bytes} = await getPdf(context, input);
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    const uniqueName =
      count > 1 ? name.replace(/\.pdf$/, ` (${count})$&`) : name;
    yield {name: `${directory}/${uniqueName}`, bytes};
  }
}
