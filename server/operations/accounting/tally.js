import {loadBooks, readSnapshot} from './books.js';
import {recordExportedLedgers} from './tallySettings.js';

const createExporter =
  (taskName, fileStem) =>
  async (context, {month}) => {
    const books = await readSnapshot(context, snapshot =>
      loadBooks(snapshot, month),
    );
    const {bytes, newLedgers} = await context.workers.accounting.runTask(
      taskName,
      books,
    );
    await recordExportedLedgers(context, newLedgers);
    return {
      name: `${fileStem}-${month}.xml`,
      contentType: 'application/xml; charset=utf-16',
      bytes,
    };
  };

export const exportTallyVouchers = createExporter(
  'buildTallyVouchers',
  'Tally-vouchers',
);

export const exportTallyLedgers = createExporter(
  'buildTallyLedgers',
  'Tally-ledgers',
);
