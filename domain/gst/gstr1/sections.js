import _ from 'lodash';
import {isGreater, isZero, negateMoney, sumMoneyBy} from '../../money.js';
import {getZeroRateKind, isAtZeroRate, ZERO_RATE_KINDS} from '../rates.js';
import {isExport, isZeroRated} from '../supply.js';
import {
  groupRows,
  hasAmounts,
  negateAmounts,
  sumAmounts,
  sumNetRows,
} from './amounts.js';

const NIL_ROW_FIELDS = ['taxTreatment', 'isRegistered'];

export const isCreditNote = document => document.type === 'credit_note';

const getLargeInvoiceThreshold = invoiceDate =>
  invoiceDate < '2024-08-01' ? '250000' : '100000';

/** Classifies an invoice, or a credit note by its invoice. */
function classifySupply(document) {
  const {buyerGstin, taxTreatment, invoiceTotal, invoiceDate} = document;
  if (isExport(document)) {
    return 'exp';
  }
  if (buyerGstin) {
    return 'b2b';
  }
  const isLarge = isGreater(
    invoiceTotal,
    getLargeInvoiceThreshold(invoiceDate),
  );
  return taxTreatment === 'inter_state' && isLarge ? 'b2cl' : 'b2cs';
}

/** Gives each document its taxed `rates`, and drops a document that has none. A zero-rated supply is never nil-rated. */
const listTaxedDocuments = documents =>
  documents
    .map(document => ({
      ...document,
      rates: document.taxSummary
        .filter(row => isZeroRated(document) || !isAtZeroRate(row))
        .filter(hasAmounts),
    }))
    .filter(({rates}) => rates.length > 0);

const listSignedRates = document =>
  document.taxSummary.map(row => ({
    ...(isCreditNote(document) ? negateAmounts(row) : row),
    placeOfSupply: document.placeOfSupply,
    taxTreatment: document.taxTreatment,
  }));

const listSignedNilLines = document =>
  document.lines.filter(isAtZeroRate).map(line => ({
    kind: getZeroRateKind(line),
    taxable: isCreditNote(document) ? negateMoney(line.taxable) : line.taxable,
    taxTreatment: document.taxTreatment,
    isRegistered: Boolean(document.buyerGstin),
  }));

/** A row's `taxableByKind` has a sum for each of ZERO_RATE_KINDS. */
function buildNilRows(documents) {
  const lines = _.reject(documents, isZeroRated).flatMap(listSignedNilLines);
  const rows = groupRows(lines, NIL_ROW_FIELDS).map(group => ({
    ..._.pick(group[0], NIL_ROW_FIELDS),
    ...sumAmounts([]),
    taxable: sumMoneyBy(group, 'taxable'),
    taxableByKind: Object.fromEntries(
      ZERO_RATE_KINDS.map(kind => [
        kind,
        sumMoneyBy(_.filter(group, {kind}), 'taxable'),
      ]),
    ),
  }));
  return _.sortBy(
    rows.filter(row => !_.every(row.taxableByKind, isZero)),
    NIL_ROW_FIELDS,
  );
}

/**
 * Puts each rate of each uncancelled document into exactly one section. `b2cs` and
 * `nil` hold sums net of credit notes. The other sections hold documents.
 */
export function buildSections(documents) {
  const groups = _.groupBy(documents, classifySupply);
  const [b2b, b2cl, exp] = ['b2b', 'b2cl', 'exp'].map(name =>
    listTaxedDocuments(groups[name] ?? []),
  );
  const smallRates = _.reject(
    _.flatMap(groups.b2cs, listSignedRates),
    isAtZeroRate,
  );
  return {
    b2b: _.reject(b2b, isCreditNote),
    b2cl: _.reject(b2cl, isCreditNote),
    b2cs: sumNetRows(smallRates, ['placeOfSupply', 'taxTreatment', 'gstRate']),
    exp: _.reject(exp, isCreditNote),
    cdnr: b2b.filter(isCreditNote),
    cdnur: [...b2cl, ...exp].filter(isCreditNote),
    nil: buildNilRows(documents),
  };
}
