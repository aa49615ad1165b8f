import _ from 'lodash';
import {addDays, countDaysBetween} from '../calendar.js';
import {getTermsDays} from '../clients.js';
import {isForeign} from '../currencies.js';
import {FIRST_VERSION} from '../edits/versions.js';
import {assertSupplyChoices, resolveSupply} from '../gst/supply.js';
import {MAX_AMOUNT} from '../limits.js';
import {isGreater, isPositive, ZERO} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {listCopiedLines} from '../timeBilling/timeLines.js';
import {applyDiscountPercent} from './percentDiscount.js';
import {calculateAmounts} from './rupeeAmounts.js';
import {assertNotImported} from './status.js';

export const NEW_DRAFT_STATE = {
  status: 'draft',
  version: FIRST_VERSION,
  number: null,
  amountPaid: ZERO,
  amountTds: ZERO,
  amountAdjusted: ZERO,
  amountWrittenOff: ZERO,
  balance: ZERO,
  balanceInr: ZERO,
  outcome: null,
  unusedCredit: ZERO,
  unusedCreditInr: ZERO,
  reportSign: 0,
  exchangeRate: null,
  seller: null,
  buyer: null,
  projectId: null,
  validUntil: null,
  introHtml: null,
  recurringId: null,
  sourceQuoteId: null,
  sourceQuoteNumber: null,
  replacesId: null,
  replacedNumber: null,
  replacementId: null,
  replacementNumber: null,
  isImported: false,
  originalInvoiceId: null,
  originalInvoice: null,
  reason: null,
  timesheetNames: null,
  sendStatus: null,
  sentDate: null,
  discountPercent: null,
  irnStatus: null,
  eInvoice: null,
  poNumber: null,
  printedPoNumber: null,
  title: null,
  stages: [],
  printedStages: [],
  stageIndex: null,
  stage: null,
};

/** Recalculates the amounts, and drops the uploaded PDF that showed the old ones. */
export function recalculateDraft(draft, parties) {
  const supply = resolveSupply(draft, parties);
  const {currency = supply.currency} = draft;
  const keepsRate = isForeign(supply) && currency === supply.currency;
  const charges = {
    ...applyDiscountPercent(draft),
    ...supply,
    exchangeRate: keepsRate ? draft.exchangeRate : null,
  };
  const document = {...charges, ...calculateAmounts(charges), pdfUrl: null};
  const totals = _.compact([document.total, document.totalInr]);
  if (totals.some(total => isGreater(total, MAX_AMOUNT))) {
    throw new Refusal('document_too_large');
  }
  return document;
}

/** A rate for a client who is billed in rupees means that the caller expected another currency. */
export function assertRateApplies(exchangeRate, client) {
  if (!isForeign(client) && Number(exchangeRate ?? 1) !== 1) {
    throw new Refusal('exchange_rate_unneeded', {name: client.name});
  }
}

/** Refuses those of the requested `fields` that `recalculateDraft` would drop. */
export function assertDraftChoices(fields, parties) {
  assertSupplyChoices(fields, parties);
  assertRateApplies(fields.exchangeRate, parties.client);
}

/** True if the draft has an amount that another currency would reinterpret. */
export const hasPrices = ({stage, lines}) =>
  Boolean(stage) || lines.some(line => isPositive(line.unitPrice));

/** Stops a price from following a draft to a client with another currency. */
export function assertPricesKeepCurrency(previous, draft) {
  if (draft.currency !== previous.currency && hasPrices(draft)) {
    throw new Refusal('catalogue_price_in_other_currency', {
      name: draft.clientName,
      currency: draft.currency,
      previousCurrency: previous.currency,
    });
  }
}

/** Defaults an invoice's due date, and clears the fields that the draft's type lacks. */
function getTypeFields(draft, parties) {
  const dueDate = draft.dueDate ?? addDays(draft.date, getTermsDays(parties));
  return {
    dueDate: draft.type === 'invoice' ? dueDate : null,
    validUntil: draft.type === 'quote' ? draft.validUntil : null,
    introHtml: draft.type === 'quote' ? draft.introHtml : null,
    title: draft.type === 'quote' ? draft.title : null,
    stages: draft.type === 'quote' ? draft.stages : [],
  };
}

/** Fills in the fields that were left blank, then calculates the amounts. */
export const completeDraft = (draft, {organisation, client}) =>
  recalculateDraft(
    {
      ...draft,
      ...getTypeFields(draft, {organisation, client}),
      clientName: client.name,
    },
    {organisation, client},
  );

/** Returns null for a place of supply that is the state of `client`, and so follows that state. */
export const getChosenPlaceOfSupply = ({placeOfSupply}, client) =>
  placeOfSupply === client?.stateCode ? null : placeOfSupply;

/** A copy has no exchange rate, because that belongs to a date. */
export function pickCopiedFields(document) {
  assertNotImported(document);
  if (document.type === 'credit_note') {
    throw new Refusal('credit_note_not_copyable');
  }
  return {
    ..._.pick(document, [
      'clientId',
      'discount',
      'discountPercent',
      'taxOption',
    ]),
    lines: listCopiedLines(document),
    // The client's state may have been corrected since `buyer` was frozen.
    placeOfSupply: getChosenPlaceOfSupply(document, document.buyer),
  };
}

/** Returns the fields of a new draft like `document`, with as many days to pay or accept. */
export function copyDocumentFields(document, date) {
  const {type, introHtml, terms, projectId, dueDate, validUntil} = document;
  const dayOffset = countDaysBetween(document.date, date);
  return {
    ...pickCopiedFields(document),
    ..._.pick(document, ['title', 'stages']),
    type,
    introHtml,
    terms,
    // A quote's project and order follow from its acceptance, which a copy has yet to win.
    projectId: type === 'quote' ? null : projectId,
    poNumber: type === 'quote' ? null : document.poNumber,
    date,
    dueDate: dueDate && addDays(dueDate, dayOffset),
    validUntil: validUntil && addDays(validUntil, dayOffset),
  };
}
