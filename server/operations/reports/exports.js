import {countDaysBetween} from '@kaambahi/domain/calendar';
import {COUNTRY_NAMES} from '@kaambahi/domain/countries';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';

const TAX_OPTION_LABELS = {
  lut: 'Under LUT',
  igst_billed: 'IGST billed',
  igst_borne: 'IGST borne',
};

const buildInvoiceRow = (invoice, allocations, today) => ({
  ...invoice,
  daysUnpaid: isPositive(invoice.balance)
    ? countDaysBetween(invoice.date, today)
    : null,
  exchangeGainInr: sumMoneyBy(allocations, 'exchangeGainInr'),
  payments: _.filter(allocations, 'receiptId'),
});

/** An invoice's figures stand only beside its first payment, so that every column adds up. */
function listInvoiceCsvRows({payments, ...invoice}) {
  const [firstPayment, ...otherPayments] = payments;
  const heading = _.pick(invoice, [
    'number',
    'date',
    'clientName',
    'country',
    'currency',
  ]);
  return [
    {...invoice, payment: firstPayment},
    ...otherPayments.map(payment => ({...heading, payment})),
  ];
}

export const exportsReport = {
  async getFigures({store, orgId, today}, range) {
    const rows = await store.reports.listExports(orgId, range);
    const allocationsByInvoice = _.groupBy(
      await store.reports.listExportAllocations(orgId, range),
      'invoiceId',
    );
    const invoices = rows.map(invoice =>
      buildInvoiceRow(invoice, allocationsByInvoice[invoice.id] ?? [], today),
    );
    return {
      totals: {
        totalInr: sumMoneyBy(invoices, 'totalInr'),
        balanceInr: sumMoneyBy(invoices, 'balanceInr'),
        exchangeGainInr: sumMoneyBy(invoices, 'exchangeGainInr'),
      },
      invoices,
    };
  },

  listCsvRows: ({invoices, totals}) => [
    ...invoices.flatMap(listInvoiceCsvRows),
    {...totals, number: 'Total'},
  ],

  csvColumns: {
    Invoice: row => row.number,
    'Invoice date': row => row.date,
    Client: row => row.clientName,
    Country: row => COUNTRY_NAMES[row.country],
    GST: row => TAX_OPTION_LABELS[row.taxOption],
    Currency: row => row.currency,
    Total: row => row.total,
    'Exchange rate': row => row.exchangeRate,
    'Total (INR)': row => row.totalInr,
    'Credited or written off': row => row.amountAdjusted,
    Unpaid: row => row.balance,
    'Unpaid (INR)': row => row.balanceInr,
    'Days unpaid': row => row.daysUnpaid,
    'Exchange gain (INR)': row => row.exchangeGainInr,
    'Received on': row => row.payment?.date,
    Reference: row => row.payment?.reference,
    Certificate: row => row.payment?.certificateNumber,
    Received: row => row.payment?.amount,
    'Received before charges (INR)': row => row.payment?.amountInr,
  },
};
