import _ from 'lodash';
import {getPrintedFields} from '../documents/lateFields.js';
import {isDraft, OUTCOME_LABELS} from '../documents/status.js';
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

const WATERMARKS = {
  draft: {label: 'Draft', color: COLORS.secondary},
  cancelled: {label: 'Cancelled', color: COLORS.danger},
};

const RECIPIENT_LABELS = {
  invoice: 'Bill to',
  quote: 'Prepared for',
  credit_note: 'Credit to',
};

function getCaption(document, watermark) {
  if (document.isProforma) {
    return 'NOT A TAX INVOICE';
  }
  return isTaxInvoice(document) && !watermark ? 'ORIGINAL FOR RECIPIENT' : null;
}

const getOutcomeBadge = ({outcome}) =>
  outcome && {
    label: OUTCOME_LABELS[outcome],
    color: outcome === 'paid' ? COLORS.success : COLORS.secondary,
  };

const isSigned = document => !isDraft(document) || document.isProforma;

function layoutDocument(pdf, {document, intro, logo, signature, watermark}) {
  const {poNumber} = getPrintedFields(document);
  return joinSections([
    layoutLetterhead(pdf, {
      seller: document.seller,
      logo,
      title: getDocumentTitle(document),
      subtitle: document.number,
      reference: poNumber && `PO number: ${poNumber}`,
      caption: getCaption(document, watermark),
      badge: watermark ?? getOutcomeBadge(document),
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
    layoutClosing(pdf, document, isSigned(document) ? signature : null),
    layoutTimesheet(pdf, document),
  ]);
}

/**
 * Renders an invoice, quote or credit note as PDF bytes. `logo` and `signature` are
 * each null or a stored image's bytes; `fonts` comes from `createFontLibrary`.
 */
export async function renderDocumentPdf({document, logo, signature, fonts}) {
  const intro = parseRichText(document.introHtml ?? '');
  const watermark = document.isProforma
    ? undefined
    : WATERMARKS[document.status];
  return renderPdf({
    title: _.compact([
      watermark?.label,
      getDocumentTitle(document),
      document.number,
    ]).join(' '),
    seller: document.seller,
    date: document.date,
    watermark,
    data: {document, intro},
    fonts,
    layoutContent: pdf =>
      layoutDocument(pdf, {document, intro, logo, signature, watermark}),
  });
}
