import {setImmediate} from 'node:timers/promises';
import {isDateClosed} from '@kaambahi/domain/accounting/closing';
import {getPackFileName} from '@kaambahi/domain/accounting/pack';
import {addDays} from '@kaambahi/domain/calendar';
import {resolveReturnPeriod} from '@kaambahi/domain/gst/filing';
import _ from 'lodash';
import {generateZipChunks} from '../dataExport/zip.js';
import {recordExport} from '../gstReturns/gstr1.js';
import {loadSupplies} from '../gstReturns/records.js';
import {renderPdfFile} from '../pdfFiles.js';
import {loadBooks, readSnapshot} from './books.js';
import {generatePdfFiles} from './packPdfs.js';
import {recordExportedLedgers} from './tallySettings.js';

const SLICE_BYTES = 64 * 1024;

async function loadReturnRecords(context, books) {
  const {organisation} = books;
  const period = resolveReturnPeriod(books.period, organisation);
  const supplies =
    period.kind === 'quarter'
      ? await loadSupplies(context, period)
      : _.pick(books, ['period', 'documents', 'advances', 'codes']);
  return {gstin: organisation.gstin, ...supplies};
}

async function loadPackRecords(context, month) {
  const {store, orgId} = context;
  const books = await loadBooks(context, month);
  const {organisation, period} = books;
  return {
    ...books,
    openingBalances: await store.ledger.sumBalances(
      orgId,
      addDays(period.from, -1),
    ),
    closingBalances: await store.ledger.sumBalances(orgId, period.to),
    returnRecords:
      organisation.gstin && (await loadReturnRecords(context, books)),
  };
}

const renderSummary = (context, {organisation, period}, figures) =>
  renderPdfFile(context, {
    taskName: 'renderPackSummary',
    fileName: 'Summary.pdf',
    content: {
      summary: {
        ...figures,
        seller: _.pick(organisation, ['name', 'gstin', 'stateCode']),
        period,
        date: context.today,
        isClosed: isDateClosed(organisation, period.to),
      },
    },
  });

/** Compression runs on the event loop, so other requests get a turn between slices. */
async function* generateSlices(bytes) {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    yield bytes.subarray(offset, offset + SLICE_BYTES);
    await setImmediate();
  }
}

async function* generateEntries(...fileLists) {
  for (const files of fileLists) {
    for await (const {name, bytes} of files) {
      yield {
        name,
        chunks: generateSlices(bytes),
        isCompressed: name.endsWith('.pdf'),
      };
    }
  }
}

/** Returns a file for `sendStream`. Its PDFs are rendered only as fast as it is read. */
export async function exportPack(context, {month}) {
  const {returnRecords, ...books} = await readSnapshot(context, snapshot =>
    loadPackRecords(snapshot, month),
  );
  const {files, newLedgers, summary} = await context.workers.accounting.runTask(
    'buildPackFiles',
    {
      ...books,
      // A long list must be at the top level, to be copied in batches.
      returnDocuments: returnRecords?.documents,
      returnFields: returnRecords && _.omit(returnRecords, 'documents'),
    },
  );
  const summaryFile = await renderSummary(context, books, summary);
  await recordExportedLedgers(context, newLedgers);
  if (returnRecords) {
    await recordExport(context, returnRecords);
  }
  return {
    name: getPackFileName(month),
    contentType: 'application/zip',
    streamChunks: writeChunks =>
      writeChunks(
        generateZipChunks(
          generateEntries(
            [summaryFile, ...files],
            generatePdfFiles(context, books),
          ),
        ),
      ),
  };
}
