import {resolveLedgerNames} from '@kaambahi/domain/accounting/ledgerNames';
import {renderLedgersXml} from '@kaambahi/domain/accounting/tally/ledgers';
import {renderVouchersXml} from '@kaambahi/domain/accounting/tally/vouchers';
import {listVouchers} from '@kaambahi/domain/accounting/vouchers';

const addVouchers = books => ({
  ...books,
  vouchers: listVouchers(books),
  ledgerNames: resolveLedgerNames(books.chosenNames, books.clients),
});

// Tally has been seen to turn Indian scripts into `?` in any other encoding.
const encodeForTally = xml => Buffer.from(`\uFEFF${xml}`, 'utf16le');

export const buildTallyVouchers = books => ({
  bytes: encodeForTally(renderVouchersXml(addVouchers(books))),
});

export const buildTallyLedgers = books => ({
  bytes: encodeForTally(renderLedgersXml(addVouchers(books))),
});
