import {formatInstant} from '../../dateFormats.js';
import {isIrnPending} from '../../eInvoices/requirement.js';
import {
  createSpacer,
  indentBlock,
  layoutColumns,
  sumHeights,
} from '../layout/blocks.js';
import {layoutQrCode} from '../layout/qrCode.js';
import {layoutFacts, layoutText} from '../layout/text.js';
import {COLORS, CONTENT_WIDTH, INSET, TEXT} from '../theme.js';

// A signed QR code has about 105 modules a side at the lowest error correction, so each is 0.43 mm.
const QR_SIZE = 128;
const QR_LEFT = CONTENT_WIDTH - QR_SIZE;
const TEXT_WIDTH = QR_LEFT - 2 * INSET;
// Small enough for 64 digits to stay on one line.
const IRN_STYLE = {...TEXT.body, size: 7.5};

function layoutRegistration(pdf, {irn, ackNumber, acknowledgedAt, signedQr}) {
  const facts = [
    ['Ack. No.', ackNumber],
    ['Ack. date', formatInstant(acknowledgedAt)],
  ];
  const textBlocks = [
    ...layoutText(pdf, 'E-invoice', TEXT_WIDTH, TEXT.name),
    createSpacer(4),
    ...layoutText(
      pdf,
      'Invoice Reference Number (IRN)',
      TEXT_WIDTH,
      TEXT.secondary,
    ),
    ...layoutText(pdf, irn, TEXT_WIDTH, IRN_STYLE),
    createSpacer(4),
    ...layoutFacts(pdf, facts, TEXT_WIDTH),
  ];
  const topSpacer = createSpacer((QR_SIZE - sumHeights(textBlocks)) / 2);
  const qrCode = layoutQrCode(pdf, signedQr, QR_SIZE, {
    errorCorrectionLevel: 'L',
  });
  return layoutColumns([
    {left: INSET, blocks: [topSpacer, ...textBlocks]},
    {left: QR_LEFT, blocks: [qrCode]},
  ]);
}

function layoutPendingNote(pdf) {
  const spans = [
    {text: 'IRN pending. ', weight: TEXT.strong.weight, color: COLORS.danger},
    {
      text: 'This copy is not valid for GST until it carries its Invoice Reference Number.',
    },
  ];
  return layoutText(pdf, spans, CONTENT_WIDTH - 2 * INSET).map(line =>
    indentBlock(line, INSET),
  );
}

export function layoutEInvoice(pdf, document) {
  if (document.eInvoice) {
    return [layoutRegistration(pdf, document.eInvoice)];
  }
  return isIrnPending(document) ? layoutPendingNote(pdf) : [];
}
