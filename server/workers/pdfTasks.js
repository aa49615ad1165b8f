import {readFile} from 'node:fs/promises';
import {renderDocumentPdf} from '@kaambahi/domain/print/document';
import {createFontLibrary} from '@kaambahi/domain/print/fonts';
import {renderPackSummaryPdf} from '@kaambahi/domain/print/packSummary';
import {renderReceiptPdf} from '@kaambahi/domain/print/receipt';
import {renderStatementPdf} from '@kaambahi/domain/print/statement';

const FONT_DIRECTORY = new URL('../../assets/fonts/', import.meta.url);

const fonts = createFontLibrary(fileName =>
  readFile(new URL(fileName, FONT_DIRECTORY)),
);

const createTask =
  renderPdf =>
  async ({contentJson, logo, signature}) => ({
    bytes: await renderPdf({
      ...JSON.parse(contentJson),
      logo,
      signature,
      fonts,
    }),
  });

export const renderDocument = createTask(renderDocumentPdf);
export const renderPackSummary = createTask(renderPackSummaryPdf);
export const renderReceipt = createTask(renderReceiptPdf);
export const renderStatement = createTask(renderStatementPdf);
