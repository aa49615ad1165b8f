import _ from 'lodash';
import {isGreater} from '../../money.js';
import {hasAmounts, negateAmounts, sumNetRows} from './amounts.js';

export const isCreditNote = document => document.type === 'credit_note';

const isNilRated = row => row.gstRate === '0';

const getLargeInvoiceThreshold = invoiceDate =>
  invoiceDate < '2024-08-01' ? '250000' : '100000';

/** Classifies an invoice, or a credit note by its invoice. */
function classifySupply({buyerGstin, taxTreatment, invoiceTotal, invoiceDate}) {
  if (buyerGstin) {
    return 'b2b';
  }
  const isLarge = isGreater(
    invoiceTotal,
    getLargeInvoiceThreshold(invoiceDate),
  );
  return taxTreatment === 'inter_state' && isLarge ? 'b2cl' : 'b2cs';
}

/** Gives each document its taxed `rates`, and drops a document that has none. */
const listTaxedDocuments = documents =>
  documents
    .map(document => ({
      ...document,
      rates: _.reject(document.taxSummary, isNilRated).filter(hasAmounts),
    }))
    .filter(({rates}) => rates.length > 0);

const listSignedRates = document =>
  document.taxSummary.map(row => ({
    ...(isCreditNote(document) ? negateAmounts(row) : row),
    placeOfSupply: document.placeOfSupply,
    taxTreatment: document.taxTreatment,
    isRegistered: Boolean(document.buyerGstin),
  }));

/**
 * Puts each rate of each uncancelled document into exactly one section. `b2cs` and
 * `nil` hold sums net of credit notes. The other sections hold documents.
 */
export function buildSections(documents) {
  const {b2b = [], b2cl = [], b2cs = []} = _.groupBy(documents, classifySupply);
  const [cdnr, b2bInvoices] = _.partition(
    listTaxedDocuments(b2b),
    isCreditNote,
  );
  const [cdnur, b2clInvoices] = _.partition(
    listTaxedDocuments(b2cl),
    isCreditNote,
  );
  const smallRates = _.reject(b2cs.flatMap(listSignedRates), isNilRated);
  const nilRates = documents.flatMap(listSignedRates).filter(isNilRated);
  return {
    b2b: b2bInvoices,
    b2cl: b2clInvoices,
    b2cs: sumNetRows(smallRates, ['placeOfSupply', 'taxTreatment', 'gstRate']),
    cdnr,
    cdnur,
    nil: sumNetRows(nilRates, ['taxTreatment', 'isRegistered']),
  };
}
