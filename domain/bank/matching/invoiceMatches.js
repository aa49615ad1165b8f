import _ from 'lodash';
import {MAX_ALLOCATION_COUNT} from '../../schemas/receipts.js';
import {findFullMatches, findSingleMatches, hasGoodFit} from './fullMatches.js';
import {
  buildNamedPartMatch,
  findAdvanceMatches,
  findPartMatches,
} from './partMatches.js';
import {buildPayer} from './payers.js';
import {FIT_SCORES, PENALTIES, TRUNCATED_LIST_BONUS} from './scores.js';

const MAX_GUESSED_PAYER_COUNT = 12;
const MAX_GUESSED_COMBINATION_SIZE = 3;

/** Splits the payer's invoices. `pool` holds those that are unclaimed and already issued. */
function selectInvoices(deposit, payer, {ledger, claims}) {
  const invoices = _.take(
    ledger.invoicesByClient[payer.client.id],
    MAX_ALLOCATION_COUNT,
  );
  const isIssued = invoice => invoice.date <= deposit.date;
  const unclaimed = _.compact(invoices.map(claims.getRemainder));
  return {
    unclaimed,
    pool: unclaimed.filter(isIssued),
    // Newest first, because a recent guess is the likeliest to have taken this deposit's invoice.
    claimed: invoices.filter(claims.isClaimed).filter(isIssued).reverse(),
  };
}

/** Banks cut a long list of numbers short, so the `named` invoices may be only the first of those paid. */
function findTruncatedListMatches(deposit, payer, named, search) {
  const {pool} = selectInvoices(deposit, payer, search);
  const later = _.difference(pool, named).filter(
    ({date}) => date >= _.last(named).date,
  );
  return findFullMatches(deposit, payer, [...named, ...later])
    .filter(({invoices}) => _.difference(named, invoices).length === 0)
    .map(match => ({...match, score: match.score + TRUNCATED_LIST_BONUS}));
}

function findNamedMatches(deposit, payer, search) {
  const {claims, pending} = search;
  const invoices = payer.namedInvoices.map(
    invoice => claims.getRemainder(invoice) ?? invoice,
  );
  if (invoices.length === 0) {
    return [];
  }
  const matches = findFullMatches(deposit, payer, invoices);
  return matches.length > 0
    ? matches
    : [
        ...findTruncatedListMatches(deposit, payer, invoices, search),
        buildNamedPartMatch(deposit, payer, invoices, pending),
      ];
}

function findPoolMatches(deposit, payer, pool, {pending, maxSize}) {
  const matches = findFullMatches(deposit, payer, pool, maxSize);
  return hasGoodFit(matches)
    ? matches
    : [...matches, ...findPartMatches(deposit, payer, pool, pending)];
}

/** Adds matches to `laterInvoices`, which were issued after the deposit arrived, unless one of `poolMatches` fits well. */
function addEarlyMatches(
  deposit,
  payer,
  {poolMatches, laterInvoices, pending},
) {
  if (hasGoodFit(poolMatches)) {
    return poolMatches;
  }
  const fullMatches = findFullMatches(deposit, payer, laterInvoices);
  const matches = [...poolMatches, ...fullMatches];
  if (matches.some(({score}) => score > FIT_SCORES.part)) {
    return matches;
  }
  // Any amount could be part of an older invoice, so a usual advance displaces such guesses.
  const advanceMatches = findAdvanceMatches(
    deposit,
    payer,
    laterInvoices,
    pending,
  );
  return advanceMatches.length > 0 ? advanceMatches : matches;
}

function findIdentifiedMatches(deposit, payer, search) {
  const {unclaimed, pool, claimed} = selectInvoices(deposit, payer, search);
  // If a guess took an invoice wrongly, a rival combination that includes it was not searched.
  const isPoolGuessed = claimed.some(search.claims.isClaimedByGuess);
  const poolMatches = findPoolMatches(deposit, payer, pool, search).map(
    match => ({
      ...match,
      isGuess: match.isGuess || (isPoolGuessed && match.invoices.length > 1),
    }),
  );
  return [
    ...addEarlyMatches(deposit, payer, {
      poolMatches,
      laterInvoices: _.difference(unclaimed, pool),
      pending: search.pending,
    }),
    ...findSingleMatches(deposit, payer, claimed),
  ];
}

const getTdsRatePenalty = ({payer: {client}, deduction}) =>
  _.isNil(client.tdsRate) || deduction.rate === Number(client.tdsRate)
    ? 0
    : PENALTIES.otherTdsRate;

/** Among clients who might have paid, prefers one whose account is missing such a payment. */
function findUnidentifiedMatches(deposit, payer, search) {
  const {pending} = search;
  const {unclaimed, pool} = selectInvoices(deposit, payer, search);
  const maxSize = MAX_GUESSED_COMBINATION_SIZE;
  const wouldOverpay = pending.wouldOverpay(deposit, payer.client, unclaimed);
  const penalty = wouldOverpay ? PENALTIES.wouldOverpay : 0;
  return findPoolMatches(deposit, payer, pool, {pending, maxSize}).map(
    match => ({
      ...match,
      score: match.score + penalty + getTdsRatePenalty(match),
    }),
  );
}

function findUnnamedMatches(deposit, payer, search) {
  const matches = payer.isIdentified
    ? findIdentifiedMatches(deposit, payer, search)
    : findUnidentifiedMatches(deposit, payer, search);
  return matches.map(match => ({
    ...match,
    // Arriving before the invoice has a penalty of its own.
    score:
      match.score +
      (match.isEarly ? 0 : search.getDelayPenalty(deposit, match)),
  }));
}

/** Lists the clients with invoices of this amount, alone or with a later deposit. */
function guessPayers(deposit, {ledger, claims, pending, findByAmount}) {
  const isAvailable = invoice =>
    invoice.date <= deposit.date && !claims.isClaimed(invoice);
  const listClientIds = groups =>
    groups
      .filter(group => group.every(isAvailable))
      .map(([invoice]) => invoice.clientId);
  let clientIds = _.union(
    claims.listClientsOwing(deposit.paise),
    listClientIds(findByAmount(deposit.paise)),
  );
  for (const later of pending.listSoonAfter(deposit)) {
    if (clientIds.length >= MAX_GUESSED_PAYER_COUNT) {
      break;
    }
    const singles = _.filter(findByAmount(deposit.paise + later.paise), {
      length: 1,
    });
    clientIds = _.union(clientIds, listClientIds(singles));
  }
  return _.difference(clientIds, _.map(deposit.payers, 'client.id'))
    .slice(0, MAX_GUESSED_PAYER_COUNT)
    .map(clientId => buildPayer(ledger.clientsById[clientId], ['amountOnly']));
}

/** Matches `deposit` to unpaid invoices. `search` is `{ledger, claims, pending, findByAmount, getDelayPenalty}`. */
export function findInvoiceMatches(deposit, search) {
  const payers = _.some(deposit.payers, 'isIdentified')
    ? deposit.payers
    : [...deposit.payers, ...guessPayers(deposit, search)];
  return payers
    .flatMap(payer => [
      ...findNamedMatches(deposit, payer, search),
      ...findUnnamedMatches(deposit, payer, search),
    ])
    .map(match => ({
      ...match,
      claimPenalty: search.claims.getPenalty(match.invoices),
      isGuess:
        match.isGuess ||
        !match.payer.isIdentified ||
        _.some(match.invoices, 'dependsOnGuess'),
    }));
}
