import _ from 'lodash';
import {addDays} from '../../calendar.js';
import {countDaysApart, findUtr, sharesReference} from '../narration.js';
import {lookUpAll} from './ledger.js';
import {buildPayer} from './payers.js';
import {FIT_SCORES, PENALTIES} from './scores.js';

/** A payment dated further from a deposit is not considered. */
export const MAX_RECORDING_GAP_DAYS = 45;

const SAME_DAYS_GAP = 3;
const SAME_WEEK_GAP = 10;
const MAX_UNIDENTIFIED_COUNT = 20;

function scoreDates(deposit, transfer) {
  const dayCount = countDaysApart(deposit, transfer);
  // The fraction ranks the nearer of two payments first.
  const tieBreaker = dayCount / MAX_RECORDING_GAP_DAYS;
  if (dayCount <= SAME_DAYS_GAP) {
    return FIT_SCORES.recordedSameDays - tieBreaker;
  }
  return dayCount <= SAME_WEEK_GAP
    ? FIT_SCORES.recordedSameWeek - tieBreaker
    : FIT_SCORES.recordedWeeksApart - tieBreaker;
}

/** Without a payer, only transfers of about the same week are plausible. */
function listUnidentifiedTransfers({paise, date}, ledger) {
  const transfers = ledger.transfersByPaise[paise] ?? [];
  const findIndex = dayOffset =>
    _.sortedIndexBy(transfers, {date: addDays(date, dayOffset)}, 'date');
  return transfers
    .slice(findIndex(-SAME_WEEK_GAP), findIndex(SAME_WEEK_GAP + 1))
    .slice(0, MAX_UNIDENTIFIED_COUNT);
}

function listEqualTransfers(deposit, {ledger, claims}) {
  const clientIds = _.map(deposit.payers, 'client.id');
  const transfers = lookUpAll(ledger.transfersByClient, clientIds).filter(
    transfer =>
      transfer.paise === deposit.paise &&
      countDaysApart(deposit, transfer) <= MAX_RECORDING_GAP_DAYS,
  );
  return _.some(deposit.payers, 'isIdentified')
    ? transfers
    : [
        ...transfers,
        ...listUnidentifiedTransfers(deposit, ledger).filter(
          ({payments}) => !payments.some(claims.isClaimed),
        ),
      ];
}

/** Matches `deposit` to payments that are already recorded. */
export function findRecordedMatches(deposit, {ledger, claims}) {
  const referenced = lookUpAll(
    ledger.transfersByReference,
    deposit.phrases,
  ).filter(
    transfer =>
      transfer.paise <= deposit.paise && sharesReference(deposit, transfer),
  );

  return _.union(referenced, listEqualTransfers(deposit, {ledger, claims})).map(
    transfer => {
      const {clientId, payments} = transfer;
      const hasReference = referenced.includes(transfer);
      const hasOtherUtr =
        !hasReference && findUtr(transfer) && findUtr(deposit);
      const fitScore = hasReference
        ? FIT_SCORES.recordedReference
        : scoreDates(deposit, transfer);
      return {
        kind: 'recorded',
        payer:
          deposit.payers.find(({client}) => client.id === clientId) ??
          buildPayer(ledger.clientsById[clientId], ['amountOnly']),
        score: fitScore + (hasOtherUtr ? PENALTIES.otherUtr : 0),
        claimPenalty: claims.getPenalty(payments),
        isGuess: Boolean(hasOtherUtr) || transfer.paise !== deposit.paise,
        hasReference,
        date: transfer.date,
        allocations: payments.map(payment => ({
          ..._.pick(payment, ['invoiceId', 'invoiceNumber', 'amount', 'tds']),
          paymentId: payment.id,
        })),
      };
    },
  );
}
