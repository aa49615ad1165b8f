import _ from 'lodash';
import {createAmountIndex} from './amountIndex.js';
import {createClaims} from './claims.js';
import {createDelayScorer, getDelayDays} from './delays.js';
import {hasIdentifiedPayer, prepareDeposits} from './deposits.js';
import {describeMatch} from './explanation.js';
import {findInvoiceMatches} from './invoiceMatches.js';
import {createLedger} from './ledger.js';
import {hasOnlyInexactName} from './payers.js';
import {createPendingDeposits} from './pending.js';
import {findRecordedMatches, findRepeatedMatches} from './recordedMatches.js';
import {findRemittanceMatches} from './remittances.js';
import {CERTAIN_LEAD, CERTAIN_SCORE, MAX_ALTERNATIVE_GAP} from './scores.js';

const MAX_SUGGESTION_COUNT = 4;
const NOT_FROM_A_CLIENT =
  /\b(INTEREST|INT\.? ?PD|REFUND|REVERSAL|DIVIDEND|SWEEP|LOAN|CASHBACK|FD)\b/i;

const getTargetKey = ({receipts, allocations}) =>
  String(receipts ? _.map(receipts, 'id') : _.map(allocations, 'invoiceId'));

/** A transfer that is already recorded is never offered for another invoice. */
function findMatches(deposit, search) {
  const recordedMatches = [
    ...findRecordedMatches(deposit, search),
    ...findRepeatedMatches(deposit, search),
  ];
  return _.some(recordedMatches, 'isSameTransfer')
    ? _.filter(recordedMatches, 'isSameTransfer')
    : [
        ...recordedMatches,
        ...findInvoiceMatches(deposit, search),
        ...findRemittanceMatches(deposit, search),
      ];
}

function rankMatches(deposit, search) {
  const needsEvidence = NOT_FROM_A_CLIENT.test(deposit.narration);
  const matches = findMatches(deposit, search)
    .filter(
      match => !needsEvidence || match.payer.isIdentified || match.hasReference,
    )
    .map(match => ({
      ...match,
      score: match.score + match.payer.score + match.claimPenalty,
      isGuess: match.isGuess || needsEvidence || match.claimPenalty < 0,
    }));
  // The sort is stable, so the oldest of equal invoices stays first.
  const ranked = _.uniqBy(_.orderBy(matches, 'score', 'desc'), getTargetKey);
  return ranked
    .filter(({score}) => ranked[0].score - score < MAX_ALTERNATIVE_GAP)
    .slice(0, MAX_SUGGESTION_COUNT);
}

const hasCertainMatch = ([best, next]) =>
  best !== undefined &&
  !best.isGuess &&
  best.score >= CERTAIN_SCORE &&
  (!next || best.score - next.score >= CERTAIN_LEAD);

/** Such a match still claims its invoices first, but is never offered for one tap. */
const needsPayerReview = ({payer, hasReference}) =>
  !hasReference && hasOnlyInexactName(payer);

const namesInvoice = ({payers}) =>
  payers.some(payer => payer.namedInvoices.length > 0);

const sortNamedFirst = deposits => _.partition(deposits, namesInvoice).flat();

/**
 * Returns a Map from each deposit's id to its suggestions, best first.
 *
 * `lines` are `{id, date, amount, narration, reference}`. `records` holds `clients`,
 * unpaid `invoices` and standing `receipts` (both oldest first), waiting `reports`,
 * and `payers` confirmed before.
 *
 * Deposits are explained together, so that equal retainers each get their own
 * invoice. Certain matches claim theirs first, then the others in date order.
 */
export function explainDeposits(lines, records) {
  const ledger = createLedger(records);
  const claims = createClaims(ledger);
  const deposits = prepareDeposits(lines, ledger);
  const suggestionsById = new Map();

  function acceptMatches(deposit, matches) {
    const isCertain = hasCertainMatch(matches);
    const suggestions = matches.map((match, index) => ({
      ...describeMatch(match, deposit, ledger),
      isCertain: isCertain && index === 0 && !needsPayerReview(match),
    }));
    suggestionsById.set(deposit.id, suggestions);
    if (matches.length > 0) {
      claims.addMatch(matches[0], isCertain);
    }
  }

  const firstSearch = {
    ledger,
    claims,
    pending: createPendingDeposits([]),
    getDelayPenalty: createDelayScorer([]),
  };
  const delaySamples = [];
  const identified = deposits.filter(hasIdentifiedPayer);
  for (const deposit of sortNamedFirst(identified)) {
    const matches = rankMatches(deposit, firstSearch);
    const [best] = matches;
    if (best?.kind === 'full' && !best.isGuess) {
      best.payer.client.tdsRate ??= best.deduction.rate;
    }
    // A part waits until whole payments have shown the client's TDS rate.
    if (hasCertainMatch(matches) && best.kind !== 'part') {
      acceptMatches(deposit, matches);
      if (best.kind === 'full') {
        delaySamples.push(getDelayDays(deposit, best));
      }
    }
  }

  const pendingDeposits = deposits.filter(({id}) => !suggestionsById.has(id));
  const secondSearch = {
    ledger,
    claims,
    pending: createPendingDeposits(pendingDeposits),
    getDelayPenalty: createDelayScorer(delaySamples),
    findByAmount: pendingDeposits.every(hasIdentifiedPayer)
      ? null
      : createAmountIndex(pendingDeposits, firstSearch),
  };
  for (const deposit of sortNamedFirst(pendingDeposits)) {
    acceptMatches(deposit, rankMatches(deposit, secondSearch));
  }
  return suggestionsById;
}
