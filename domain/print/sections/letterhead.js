import {
  createSpacer,
  indentBlock,
  layoutCard,
  layoutColumns,
} from '../layout/blocks.js';
import {layoutText} from '../layout/text.js';
import {
  COLORS,
  CONTENT_WIDTH,
  INSET,
  LOGO,
  SECTION_GAP,
  TEXT,
} from '../theme.js';
import {layoutPartyDetails} from './party.js';

const TITLE_WIDTH = 160;

function layoutLogo(pdf, logo) {
  const fit = [LOGO.width, LOGO.height];
  return {
    height: LOGO.height + LOGO.gap,
    draw: (x, y) => pdf.image(logo, x, y, {fit, valign: 'center'}),
  };
}

function layoutBadge(pdf, {label, color}) {
  const style = {...TEXT.strong, color: COLORS.white};
  const [line] = layoutText(pdf, label, TITLE_WIDTH, style);
  const width = line.textWidth + 2 * INSET;
  const pill = layoutCard(pdf, line, {width, color, paddingY: 2.5});
  return [createSpacer(4), indentBlock(pill, TITLE_WIDTH - width)];
}

/** Lays out the seller on the left, and what the document is on the right. */
export function layoutLetterhead(
  pdf,
  {seller, logo, title, subtitle, reference, caption, badge},
) {
  const titleLeft = CONTENT_WIDTH - TITLE_WIDTH;
  const sellerWidth = titleLeft - SECTION_GAP;
  const layoutTitleText = (text, style) =>
    layoutText(pdf, text, TITLE_WIDTH, {...style, align: 'right'});

  const sellerBlocks = [
    ...(logo ? [layoutLogo(pdf, logo)] : []),
    ...layoutText(pdf, seller.name, sellerWidth, TEXT.heading),
    ...layoutPartyDetails(pdf, seller, sellerWidth),
  ];
  const titleBlocks = [
    ...layoutTitleText(title, TEXT.title),
    ...layoutTitleText(subtitle, TEXT.name),
    ...layoutTitleText(reference, TEXT.strong),
    ...layoutTitleText(caption, TEXT.caption),
    ...(badge ? layoutBadge(pdf, badge) : []),
  ];
  return [
    layoutColumns([
      {left: 0, blocks: sellerBlocks},
      {left: titleLeft, blocks: titleBlocks},
    ]),
  ];
}
