import _ from 'lodash';
import {getPrintedFields} from '../documents/lateFields.js';
import {joinSections, keepLastWithNext, keepWithNext} from './layout/blocks.js';
import {layoutRichText} from './layout/richText.js';
import {layoutText} from './layout/text.js';
import {renderPdf} from './pdf.js';
import {layoutClosing, layoutNote} from './sections/closing.js';
import {listDocumentFacts} from './sections/documentFacts.js';
import {layoutEInvoice} from './sections/eInvoice.js';
import {layoutLetterhead} from './sections/letterhead.js';
import {layoutLineItems} from './sections/lineItems.js';
import {layoutRecipient} from './sections/party.js';
import {layoutContractFigures, layoutStageSchedule} from './sections/stages.js';
import {layoutEndorsement} from './sections/supply.js';
import {layoutTimesheet} from './sections/timesheet.js';
import {layoutTotals} from './sections/totals.js';
import {parseRichText} from './text/html.js';
import {COLORS, CONTENT_WIDTH, TEXT} from './theme.js';
import {getDocumentTitle, isTaxInvoice} from './titles.js';

// No other status is printed, so payments and replies never change a PDF.
const STATUS_BADGES = {
  draft: {label: 'Draft', color: COLORS.secondary},
  cancelled: {label: 'Cancelled', color: COLORS.danger},
};

const RECIPIENT_LABELS = {
  invoice: 'Bill to',
  quote: 'Prepared for',
  credit_note: 'Credit to',
};

function getCaption(document, badge) {
  if (document.isProforma) {
    return 'NOT A TAX INVOICE';
  }
  return isTaxInvoice(document) && !badge ? 'ORIGINAL FOR RECIPIENT' : null;
}

function layoutDocument(pdf, {document, intro, logo, badge}) {
  const {poNumber} = getPrintedFields(document);
  return joinSections([
    layoutLetterhead(pdf, {
      seller: document.seller,
      logo,
      title: getDocumentTitle(document),
      subtitle: document.number,
      reference: poNumber && `PO number: ${poNumber}`,
      caption: getCaption(document, badge),
      badge,
    }),
    layoutRecipient(pdf, {
      label: RECIPIENT_LABELS[document.type],
      buyer: document.buyer,
      facts: listDocumentFacts(document),
    }),
    layoutEInvoice(pdf, document),
    layoutEndorsement(pdf, document),
    layoutText(pdf, document.title, CONTENT_WIDTH, TEXT.heading).map(
      keepWithNext,
    ),
    layoutRichText(pdf, intro),
    keepLastWithNext(layoutLineItems(pdf, document)),
    layoutTotals(pdf, document),
    layoutStageSchedule(pdf, document),
    layoutContractFigures(pdf, document),
    layoutNote(
      pdf,
      'Reason',
      document.type === 'credit_note' ? document.reason : null,
    ),
    layoutClosing(pdf, document),
    layoutTimesheet(pdf, document),
  ]);
}

/**
 * Renders an invoice, quote or credit note as PDF bytes. `logo` is null or the
 * bytes of a stored logo; `fonts` comes from `createFontLibrary`.
 */
export async function renderDocumentPdf({document, logo, fonts}) {
  const intro = parseRichText(document.introHtml ?? '');
  const badge = document.isProforma
    ? undefined
    : STATUS_BADGES[document.status];
  return renderPdf({
    title: _.compact([
      badge?.label,
      getDocumentTitle(document),
      document.number,
    ]).join(' '),
    author: document.seller.name,
    date: document.date,
    watermark: badge,
    data: {document, intro},
    fonts,
    layoutContent: pdf => layoutDocument(pdf, {document, intro, logo, badge}),
  });
}
