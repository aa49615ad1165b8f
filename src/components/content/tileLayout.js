import {estimateTextWidth, sizes, spacing, textVariants} from '~theme';

export const TILE_GAP = spacing.md;
export const TILE_PADDING = spacing.md;

const TILE_INSET = 2 * (TILE_PADDING + sizes.border);
// In a narrower tile, the icon would break a label such as "Outstanding" mid-word.
const MIN_ICON_TILE_WIDTH = 150;

/**
 * Returns one font size at which all `values` fit their tiles, with two
 * columns unless that would make the figures smaller than body text.
 */
export function calculateTileLayout({values, gridWidth, fontScale}) {
  const widthPerPoint = Math.max(
    1,
    ...values.map(value => estimateTextWidth(String(value ?? ''), fontScale)),
  );
  const fitFontSize = tileWidth =>
    Math.min(
      textVariants.figure.fontSize,
      Math.floor((tileWidth - TILE_INSET) / widthPerPoint),
    );

  const halfWidth = (gridWidth - TILE_GAP) / 2;
  const fontSize = fitFontSize(halfWidth);
  const showsIcons = halfWidth >= MIN_ICON_TILE_WIDTH * fontScale;
  return fontSize >= textVariants.body.fontSize
    ? {columnCount: 2, fontSize, showsIcons}
    : {columnCount: 1, fontSize: fitFontSize(gridWidth), showsIcons: true};
}
