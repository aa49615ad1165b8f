import Color from 'color';

// WCAG's minimum for body text.
const MIN_CONTRAST = 4.5;
const MIX_STEP = 0.05;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const NAVY = '#10375C';
const SLATE = '#1E293B';
const LIGHT_BACKGROUND = '#F7F9FC';

export const SUGGESTED_COLORS = {
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#3F6212',
  yellow: '#FACC15',
  orange: '#C2410C',
  crimson: '#BE123C',
  pink: '#F472B6',
  purple: '#6D28D9',
  charcoal: '#27272A',
};

const DEFAULT_PALETTE = {
  fill: NAVY,
  onFill: WHITE,
  highlight: '#F2A154',
  onHighlight: NAVY,
  title: NAVY,
  heading: NAVY,
};

const isReadable = (color, background) =>
  Color(color).contrast(Color(background)) >= MIN_CONTRAST;

/** Black has enough contrast on every colour on which white has not. */
const getTextColor = background =>
  isReadable(WHITE, background) ? WHITE : BLACK;

/** Returns `color`, darkened or lightened as far as text on `background` needs. */
export function getReadableShade(color, background) {
  const limit = Color(getTextColor(background));
  let shade = color;
  for (
    let weight = MIX_STEP;
    !isReadable(shade, background);
    weight += MIX_STEP
  ) {
    shade = Color(color).mix(limit, Math.min(weight, 1)).hex();
  }
  return shade;
}

/**
 * Returns the colours of what a client receives from an organisation, or from a document's frozen
 * `seller`. `highlight` marks the total and the main button; `title` and `heading` are text on paper.
 */
export function getBrandPalette({brandColor}) {
  if (!brandColor) {
    return DEFAULT_PALETTE;
  }
  const onBrand = getTextColor(brandColor);
  return {
    fill: brandColor,
    onFill: onBrand,
    highlight: brandColor,
    onHighlight: onBrand,
    title: getReadableShade(brandColor, LIGHT_BACKGROUND),
    heading: SLATE,
  };
}
