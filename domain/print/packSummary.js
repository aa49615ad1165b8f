import _ from 'lodash';
import {formatDate, formatMonth} from '../dateFormats.js';
import {formatPeriod, isIff} from '../gst/periods.js';
import {joinSections} from './layout/blocks.js';
import {layoutTable} from './layout/table.js';
import {renderPdf} from './pdf.js';
import {createAmountColumn} from './sections/amountColumn.js';
import {layoutNote} from './sections/closing.js';
import {layoutLetterhead} from './sections/letterhead.js';

const BALANCE_LABELS = {
  opening: 'Opening balance',
  imported: 'Imported from other software, and not sent to Tally',
  invoiced: 'Sales register',
  credited: 'Credit notes register',
  received: 'Receipts register',
  bankCharges: 'Bank charges on receipts',
  tds: 'TDS register',
  refunded: 'Refunds register',
  writtenOff: 'Write-offs register',
  exchangeGain: 'Exchange gain or loss',
};

const TAX_LABELS = {
  sales: 'Sales register',
  creditNotes: 'Credit notes register',
  advances: 'Taxed advances, less those used',
  undeclared: 'Not issued under this GSTIN',
  gstr3b: '= GSTR-3B, table 3.1',
  reverseCharge: 'Clients’ tax under reverse charge',
  exportAdvances: 'Export advances, not in the upload',
  gstr1: '= GSTR-1',
};

const TAX_COLUMN_LABELS = {
  taxable: 'Value',
  igst: 'IGST',
  cgst: 'CGST',
  sgst: 'SGST',
};

const layoutBalances = (pdf, {opening, movements, closing}) =>
  layoutTable(pdf, {
    variant: 'secondary',
    records: Object.entries({opening, ...movements}),
    columns: [
      {
        title: 'What clients owe',
        minWidth: 250,
        getCell: ([name]) => BALANCE_LABELS[name],
        total: 'Closing balances',
      },
      createAmountColumn({label: 'Amount', getAmount: _.last, total: closing}),
    ],
  });

const layoutTaxes = (pdf, taxes) =>
  layoutTable(pdf, {
    variant: 'secondary',
    records: Object.entries(taxes),
    columns: [
      {
        title: 'GST, before input credit',
        minWidth: 170,
        getCell: ([name]) => TAX_LABELS[name],
      },
      ..._.map(TAX_COLUMN_LABELS, (label, field) =>
        createAmountColumn({label, getAmount: ([, amounts]) => amounts[field]}),
      ),
    ],
  });

function formatReturnNote({returnPeriod, uploadProblem}) {
  const contents = isIff(returnPeriod)
    ? 'this month’s IFF'
    : `the returns for ${formatPeriod(returnPeriod)}`;
  return _.compact([
    returnPeriod.isQuarterly &&
      `The figures above are this month’s. The GST folder has ${contents}.`,
    uploadProblem && `The upload JSON is left out. ${uploadProblem}`,
  ]).join(' ');
}

const formatTallySteps = voucherCount =>
  [
    '1. Back up the company. Set Sales and Credit Note vouchers to manual numbering, and keep clients’ ledgers bill by bill.',
    '2. Every ledger must exist under the name in the file. Ledgers.xml (Import, Masters) creates them, but overwrites the group and GST details of any that you have. The sender can change the names in Kaambahi.',
    `3. Import Vouchers.xml (Import, Transactions). Tally should count ${voucherCount}, with no exceptions.`,
    'A second import updates the same vouchers. Delete by hand any from an earlier pack that Cancelled.csv lists. One that concerns an advance also has a GST journal of the same date to delete.',
  ].join('\n');

const layoutSummary = (pdf, summary) =>
  joinSections([
    layoutLetterhead(pdf, {
      seller: summary.seller,
      title: 'Accounts',
      subtitle: formatMonth(summary.period.from),
      caption: `${summary.isClosed ? 'Closed' : 'Not closed yet'}, as on ${formatDate(summary.date)}`,
    }),
    layoutBalances(pdf, summary.balances),
    ...(summary.taxes
      ? [
          layoutTaxes(pdf, summary.taxes),
          layoutNote(pdf, 'Returns', formatReturnNote(summary)),
        ]
      : []),
    layoutNote(pdf, 'If you use Tally', formatTallySteps(summary.voucherCount)),
  ]);

/** Renders the one-page summary of a month's pack. `fonts` is as for `renderDocumentPdf`. */
export const renderPackSummaryPdf = ({summary, fonts}) =>
  renderPdf({
    title: `Accounts for ${formatMonth(summary.period.from)}`,
    seller: summary.seller,
    date: summary.date,
    data: summary,
    fonts,
    layoutContent: pdf => layoutSummary(pdf, summary),
  });
