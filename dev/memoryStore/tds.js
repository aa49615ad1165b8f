import {matchesRange} from '@kaambahi/domain/listings/listing';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import {getTaxQuarter} from '@kaambahi/domain/payments/taxQuarters';
import _ from 'lodash';

const getGroupKey = ({clientId, date}) =>
  JSON.stringify([clientId, getTaxQuarter(date)]);

export function createTdsStores(getTable) {
  function sumByClientAndQuarter(orgId, {from, to}) {
    const deductions = getTable('payments')
      .list({orgId, voidedAt: null})
      .filter(({date, tds}) => matchesRange(date, from, to) && isPositive(tds));
    return _.map(_.groupBy(deductions, getGroupKey), payments => {
      const [{clientId, date}] = payments;
      const {id, name, gstin} = getTable('clients').find({id: clientId});
      return {
        id,
        name,
        gstin,
        date,
        tds: sumMoneyBy(payments, 'tds'),
        received: sumMoneyBy(payments, 'amount'),
        paymentCount: payments.length,
      };
    });
  }

  return {tds: {sumByClientAndQuarter}};
}
