import _ from 'lodash';
import {addDays} from '../../calendar.js';
import {TDS_TOLERANCE_PAISE} from '../../ledger/allocator.js';
import {getNetPaise, listDeductions} from './deductions.js';
import {PAYER_SCORES} from './scores.js';

const MAX_INSTALMENT_GAP_DAYS = 60;
const MAX_LATER_COUNT = 100;

const mayBeFrom = ({payers}, clientId) =>
  payers.length === 0 || payers.some(({client}) => client.id === clientId);

/** Uses the deposits that are still unexplained, given in date order, as evidence for each other. */
export function createPendingDeposits(deposits) {
  const indexesById = new Map(deposits.map(({id}, index) => [id, index]));
  const depositsByClient = _.groupBy(
    deposits.filter(({payers}) => payers[0]?.score >= PAYER_SCORES.samePayer),
    'payers.0.client.id',
  );

  const listSoonAfter = _.memoize(deposit => {
    const start = indexesById.get(deposit.id) + 1;
    const lastDate = addDays(deposit.date, MAX_INSTALMENT_GAP_DAYS);
    return deposits
      .slice(start, start + MAX_LATER_COUNT)
      .filter(({date}) => date <= lastDate);
  });

  return {
    listSoonAfter,

    /** True if `deposit` and a later one that may be the client's add up to `totalPaise`. */
    hasOtherInstalment: (deposit, clientId, totalPaise) =>
      listSoonAfter(deposit).some(
        later =>
          Math.abs(deposit.paise + later.paise - totalPaise) <=
            2 * TDS_TOLERANCE_PAISE && mayBeFrom(later, clientId),
      ),

    /** True if, were `deposit` the client's, its later deposits would exceed what `invoices` bill. */
    wouldOverpay(deposit, client, invoices) {
      const [usualDeduction] = listDeductions(client.tdsRate);
      const laterDeposits = _.filter(
        depositsByClient[client.id],
        ({id}) => indexesById.get(id) > indexesById.get(deposit.id),
      );
      let owedPaise = -deposit.paise;
      let index = 0;
      return laterDeposits.some(({date, paise}) => {
        for (; invoices[index]?.date <= date; index += 1) {
          owedPaise +=
            getNetPaise(invoices[index], usualDeduction) + TDS_TOLERANCE_PAISE;
        }
        owedPaise -= paise;
        return owedPaise < 0;
      });
    },
  };
}
