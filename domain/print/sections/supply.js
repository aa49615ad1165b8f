import {isUnderLut, isZeroRated} from '../../gst/supply.js';
import {indentBlock} from '../layout/blocks.js';
import {layoutText} from '../layout/text.js';
import {CONTENT_WIDTH, INSET, TEXT} from '../theme.js';
import {isTaxed} from '../titles.js';

// Rule 46 of the CGST Rules prescribes these words.
const ENDORSEMENT_OPENING =
  'SUPPLY MEANT FOR EXPORT/SUPPLY TO SEZ UNIT OR SEZ DEVELOPER FOR AUTHORISED OPERATIONS';
const LUT_ENDORSEMENT = `${ENDORSEMENT_OPENING} UNDER BOND OR LETTER OF UNDERTAKING WITHOUT PAYMENT OF INTEGRATED TAX`;
const IGST_ENDORSEMENT = `${ENDORSEMENT_OPENING} ON PAYMENT OF INTEGRATED TAX`;

export function layoutEndorsement(pdf, document) {
  if (
    document.type === 'quote' ||
    !isZeroRated(document) ||
    !isTaxed(document)
  ) {
    return [];
  }
  const text = isUnderLut(document) ? LUT_ENDORSEMENT : IGST_ENDORSEMENT;
  return layoutText(pdf, text, CONTENT_WIDTH - 2 * INSET, TEXT.strong).map(
    line => indentBlock(line, INSET),
  );
}
