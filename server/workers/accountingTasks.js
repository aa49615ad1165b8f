import {
  listNewLedgers,
  resolveLedgerNames,
} from '@kaambahi/domain/accounting/ledgerNames';
import {reconcileBalances} from '@kaambahi/domain/accounting/reconciliation';
import {listRegisters} from '@kaambahi/domain/accounting/registers/index';
import {renderLedgersXml} from '@kaambahi/domain/accounting/tally/ledgers';
import {
  renderVouchersXml,
  selectExportedVouchers,
} from '@kaambahi/domain/accounting/tally/vouchers';
import {buildVouchers} from '@kaambahi/domain/accounting/vouchers';
import {buildReturnFiles} from '../operations/accounting/returnFiles.js';
import {buildCsvFile} from '../operations/csv.js';

const addVouchers = books => ({
  ...books,
  ...buildVouchers(books),
  ledgerNames: resolveLedgerNames(books.chosenNames, books.clients),
});

// Tally has been seen to turn Indian scripts into `?` in any other encoding.
const encodeForTally = xml => Buffer.from(`\uFEFF${xml}`, 'utf16le');

const findNewLedgers = books =>
  listNewLedgers(selectExportedVouchers(books.vouchers), books);

function buildTallyFile(records, renderXml) {
  const books = addVouchers(records);
  return {
    bytes: encodeForTally(renderXml(books)),
    newLedgers: findNewLedgers(books),
  };
}

export const buildTallyVouchers = records =>
  buildTallyFile(records, renderVouchersXml);

export const buildTallyLedgers = records =>
  buildTallyFile(records, renderLedgersXml);

const addDirectory = (directory, files) =>
  files.map(({name, bytes}) => ({name: `${directory}/${name}`, bytes}));

/** Returns the `files` of a month's pack other than its PDFs, their `newLedgers`, and the figures of its `summary`. */
export function buildPackFiles({returnFields, returnDocuments, ...records}) {
  const books = addVouchers(records);
  const gst =
    returnFields &&
    buildReturnFiles(books, {...returnFields, documents: returnDocuments});
  return {
    files: [
      ...addDirectory('Registers', listRegisters(books).map(buildCsvFile)),
      ...addDirectory('GST', gst?.files ?? []),
      ...addDirectory('Tally', [
        {name: 'Vouchers.xml', bytes: encodeForTally(renderVouchersXml(books))},
        {name: 'Ledgers.xml', bytes: encodeForTally(renderLedgersXml(books))},
      ]),
    ],
    newLedgers: findNewLedgers(books),
    summary: {
      ...gst?.fields,
      balances: reconcileBalances(books),
      voucherCount: selectExportedVouchers(books.vouchers).length,
    },
  };
}
