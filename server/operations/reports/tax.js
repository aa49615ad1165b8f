import {sumTax} from '@kaambahi/domain/documents/breakdown';
import {
  listAdvanceEvents,
  placeAdvanceEvent,
} from '@kaambahi/domain/gst/advanceEvents';
import {
  negateAmounts,
  omitClientTax,
  sumAmounts,
  sumNetRows,
} from '@kaambahi/domain/gst/gstr1/amounts';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';
import {loadAdvances} from '../gstReturns/records.js';

const addTaxTotal = amounts => ({...amounts, tax: sumTax(amounts)});

const sumRows = rows => addTaxTotal(sumAmounts(rows));

const sortByRate = rows => _.sortBy(rows, row => Number(row.gstRate));

const sumOwnTaxByRate = rows =>
  sortByRate(
    _.map(
      _.groupBy(rows.map(omitClientTax), 'gstRate'),
      (rateRows, gstRate) => ({
        gstRate,
        ...sumAmounts(rateRows),
      }),
    ),
  );

/** Advances received less advances adjusted, as the monthly returns declare them. */
function sumAdvancesByRate(advances, {from, to}) {
  const {at = [], txpd = []} = _.groupBy(
    advances
      .flatMap(listAdvanceEvents)
      .filter(({date}) => matchesRange(date, from, to))
      .map(event => placeAdvanceEvent(event, 'month')),
    'section',
  );
  const rows = sumNetRows([...at, ...txpd.map(negateAmounts)], ['gstRate']);
  return sortByRate(rows);
}

const listAdvanceCsvRows = ({advances, totalsWithAdvances}) => [
  ...advances.map(row => ({...row, label: `Advances at ${row.gstRate}`})),
  {...totalsWithAdvances, label: 'Total with advances'},
];

export const taxReport = {
  async getFigures(context, range) {
    const {store, orgId} = context;
    const rows = sumOwnTaxByRate(
      await store.reports.sumTaxByRateAndOption(orgId, range),
    );
    const advances = sumAdvancesByRate(
      await loadAdvances(context, range),
      range,
    );
    return {
      totals: sumRows(rows),
      rates: rows.map(addTaxTotal),
      advances: advances.map(addTaxTotal),
      totalsWithAdvances: sumRows([...rows, ...advances]),
    };
  },

  listCsvRows: figures => [
    ...figures.rates,
    {...figures.totals, label: 'Total'},
    ...(figures.advances.length > 0 ? listAdvanceCsvRows(figures) : []),
  ],

  csvColumns: {
    'GST rate (%)': row => row.label ?? row.gstRate,
    'Taxable value (INR)': row => row.taxable,
    'CGST (INR)': row => row.cgst,
    'SGST/UTGST (INR)': row => row.sgst,
    'IGST (INR)': row => row.igst,
    'Total tax (INR)': row => row.tax,
  },
};
