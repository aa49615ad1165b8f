import _ from 'lodash';
import {addDays} from '../../calendar.js';
import {mayIdentifyTransfer} from '../../ledger/references.js';
import {MAX_RECORDING_GAP_DAYS, repeatsDeposit} from '../lines.js';
import {countDaysApart, findUtr, sharesReference} from '../narration.js';
import {lookUpAll} from './ledger.js';
import {findPayer} from './payers.js';
import {FIT_SCORES, PENALTIES} from './scores.js';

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
          ({receipts}) => !receipts.some(claims.isClaimed),
        ),
      ];
}

/** A reference that is not a UTR, such as a cheque's number, may also be another client's. */
const isSurelySameTransfer = (deposit, transfer) =>
  mayIdentifyTransfer(transfer.reference) &&
  (findUtr(transfer) !== null ||
    !_.some(deposit.payers, 'isIdentified') ||
    _.some(deposit.payers, {client: {id: transfer.clientId}}));

function listReferencedTransfers(deposit, ledger) {
  const transfers = lookUpAll(
    ledger.transfersByReference,
    deposit.phrases,
  ).filter(
    transfer =>
      sharesReference(deposit, transfer) &&
      (transfer.paise <= deposit.paise ||
        isSurelySameTransfer(deposit, transfer)),
  );
  // Of a client's parts with this reference, only those nearest to the deposit are offered.
  return _.uniqBy(
    _.sortBy(transfers, ({paise}) => Math.abs(paise - deposit.paise)),
    'clientId',
  );
}

/** Matches `deposit` to a receipt that came from an earlier copy of it. */
export const findRepeatedMatches = (deposit, {ledger}) =>
  lookUpAll(ledger.linkedReceiptsByReference, deposit.phrases)
    .filter(
      receipt =>
        repeatsDeposit(deposit, receipt) &&
        isSurelySameTransfer(deposit, receipt),
    )
    .map(receipt => ({
      kind: 'repeated',
      payer: findPayer(deposit, receipt, ledger),
      score: FIT_SCORES.recordedReference,
      claimPenalty: 0,
      isGuess: true,
      hasReference: true,
      isSameTransfer: true,
      date: receipt.date,
      receipts: [receipt],
      allocations: [],
    }));

/** Matches `deposit` to receipts that are already recorded, and have no deposit yet. */
export function findRecordedMatches(deposit, {ledger, claims}) {
  const referenced = listReferencedTransfers(deposit, ledger);

  return _.union(referenced, listEqualTransfers(deposit, {ledger, claims})).map(
    transfer => {
      const {receipts} = transfer;
      const hasReference = referenced.includes(transfer);
      const hasOtherUtr =
        !hasReference && findUtr(transfer) && findUtr(deposit);
      const fitScore = hasReference
        ? FIT_SCORES.recordedReference
        : scoreDates(deposit, transfer);
      return {
        kind: 'recorded',
        payer: findPayer(deposit, transfer, ledger),
        score: fitScore + (hasOtherUtr ? PENALTIES.otherUtr : 0),
        claimPenalty: claims.getPenalty(receipts),
        isGuess: Boolean(hasOtherUtr) || transfer.paise !== deposit.paise,
        hasReference,
        isSameTransfer: hasReference && isSurelySameTransfer(deposit, transfer),
        date: transfer.date,
        receipts,
        allocations: _.flatMap(receipts, 'shares').map(({id, ...share}) => ({
          ...share,
          paymentId: id,
        })),
      };
    },
  );
}
