// Lengths are in points. The page is A4.
export const PAGE = {width: 595.28, height: 841.89, margin: 40, footer: 58};
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = PAGE.height - PAGE.margin - PAGE.footer;

export const SECTION_GAP = 16;
// Text in cards, tables and totals shares this inset, so their edges line up.
export const INSET = 12;
export const RADIUS = {card: 9, bar: 6};
export const LOGO = {width: 150, height: 42, gap: 8};
export const SIGNATURE = {width: 150, height: 48, gap: 3, blankHeight: 36};

// Two columns: dates, totals and the signature stand in the side one.
export const SIDE_WIDTH = 205;
export const SIDE_LEFT = CONTENT_WIDTH - SIDE_WIDTH;
export const MAIN_WIDTH = SIDE_LEFT - SECTION_GAP;

export const COLORS = {
  white: '#FFFFFF',
  ground: '#F7F9FC',
  hairline: '#E5E7EB',
  text: '#1E293B',
  secondary: '#64748B',
  success: '#166534',
  danger: '#B91C1C',
};

// These stand wherever a colour does. `resolveColor` looks them up in the seller's palette.
export const BRAND_COLORS = {
  fill: 'fill',
  onFill: 'onFill',
  highlight: 'highlight',
  onHighlight: 'onHighlight',
  title: 'title',
  heading: 'heading',
};

export const resolveColor = (pdf, color) => pdf.palette[color] ?? color;

const body = {size: 8.5, lineHeight: 13, weight: 'Regular', color: COLORS.text};
const strong = {...body, weight: 'SemiBold', color: BRAND_COLORS.heading};

export const TEXT = {
  body,
  strong,
  secondary: {...body, color: COLORS.secondary},
  caption: {...body, size: 7.5, lineHeight: 12, color: COLORS.secondary},
  prose: {...body, size: 9.5, lineHeight: 15},
  name: {...strong, size: 10.5, lineHeight: 16},
  heading: {...strong, size: 12.5, lineHeight: 19},
  title: {...strong, size: 22, lineHeight: 28, color: BRAND_COLORS.title},
};
