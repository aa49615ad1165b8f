import {
  createSpacer,
  indentBlock,
  joinSections,
  keepLastWithNext,
  keepWithNext,
  layoutColumns,
  layoutRule,
  preventOrphans,
} from '../layout/blocks.js';
import {layoutText} from '../layout/text.js';
import {
  CONTENT_WIDTH,
  INSET,
  MAIN_WIDTH,
  SIDE_LEFT,
  SIDE_WIDTH,
  SIGNATURE,
  TEXT,
} from '../theme.js';
import {layoutPayment} from './payment.js';

const MAX_SIDE_TERMS_LINE_COUNT = 8;

/** Lays out plain `text` under a `title`. It may run over several pages. */
export function layoutNote(pdf, title, text, outerWidth = CONTENT_WIDTH) {
  const width = outerWidth - 2 * INSET;
  const lines = layoutText(pdf, text, width);
  if (lines.length === 0) {
    return [];
  }
  const titleLines = layoutText(pdf, title, width, TEXT.strong);
  return [...titleLines.map(keepWithNext), ...preventOrphans(lines)].map(line =>
    indentBlock(line, INSET),
  );
}

function layoutSignatureImage(pdf, signature) {
  const {width, height, gap} = SIGNATURE;
  return {
    height: height + 2 * gap,
    draw: (x, y) =>
      pdf.image(signature, x, y + gap, {
        fit: [width, height],
        valign: 'bottom',
      }),
  };
}

function layoutSignatory(pdf, seller, signature) {
  const width = SIDE_WIDTH - 2 * INSET;
  return [
    ...layoutText(pdf, `For ${seller.name}`, width, TEXT.strong),
    signature
      ? layoutSignatureImage(pdf, signature)
      : createSpacer(SIGNATURE.blankHeight),
    layoutRule(pdf, width),
    createSpacer(4),
    ...layoutText(pdf, seller.signatoryName, width),
    ...layoutText(pdf, 'Authorised signatory', width, TEXT.secondary),
  ];
}

const layoutSignatureRow = (mainBlocks, signatoryBlocks) =>
  layoutColumns([
    {left: 0, blocks: mainBlocks},
    {left: SIDE_LEFT + INSET, blocks: signatoryBlocks},
  ]);

export const layoutSignature = (pdf, seller, signature) => [
  layoutSignatureRow([], layoutSignatory(pdf, seller, signature)),
];

/**
 * Lays out the terms, then how to pay beside the signature. Short
 * terms stand beside the signature if there is nothing to pay.
 */
export function layoutClosing(pdf, document, signature) {
  const payment = layoutPayment(pdf, document);
  const signatory = layoutSignatory(pdf, document.seller, signature);
  if (payment.length === 0) {
    const sideTerms = layoutNote(pdf, 'Terms', document.terms, MAIN_WIDTH);
    if (sideTerms.length <= MAX_SIDE_TERMS_LINE_COUNT) {
      return [layoutSignatureRow(sideTerms, signatory)];
    }
  }
  return joinSections([
    keepLastWithNext(layoutNote(pdf, 'Terms', document.terms)),
    [layoutSignatureRow(payment, [createSpacer(INSET), ...signatory])],
  ]);
}
