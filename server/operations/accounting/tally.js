import {loadBooks, readSnapshot} from './books.js';

const createExporter =
  (taskName, fileStem) =>
  async (context, {month}) => {
    const books = await readSnapshot(context, snapshot =>
      loadBooks(snapshot, month),
    );
    const {bytes} = await context.workers.accounting.runTask(taskName, books);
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
