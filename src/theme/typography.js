import _ from 'lodash';
import {PixelRatio, StyleSheet} from 'react-native';
import {RFValue} from 'react-native-responsive-fontsize';

const REFERENCE_SCREEN_HEIGHT = 844;
const MAX_SCREEN_SCALE = 1.15;
const LINE_HEIGHT_RATIO = 1.45;

const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

function createVariant(fontFamily, baseSize) {
  const fontSize = _.clamp(
    RFValue(baseSize, REFERENCE_SCREEN_HEIGHT),
    baseSize,
    Math.round(baseSize * MAX_SCREEN_SCALE),
  );
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return {fontFamily, fontSize, lineHeight};
}

export const textVariants = StyleSheet.create({
  display: createVariant(fonts.semiBold, 28),
  title: createVariant(fonts.semiBold, 22),
  figure: createVariant(fonts.semiBold, 20),
  brand: createVariant(fonts.bold, 18),
  section: createVariant(fonts.semiBold, 17),
  button: createVariant(fonts.semiBold, 15),
  input: createVariant(fonts.regular, 15),
  strong: createVariant(fonts.semiBold, 14),
  bodyMedium: createVariant(fonts.medium, 14),
  body: createVariant(fonts.regular, 14),
  label: createVariant(fonts.medium, 13),
  captionMedium: createVariant(fonts.medium, 12),
  caption: createVariant(fonts.regular, 12),
});

export const textAlignments = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

const NARROW_CHARACTERS = /[\s.,:Iijl]/g;
const NARROW_WIDTH_EM = 0.27;
const REGULAR_WIDTH_EM = 0.65;

/** Estimates the width of `text` in Poppins SemiBold, before layout. */
export function estimateTextWidth(text, fontSize) {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const regularCount = text.length - narrowCount;
  return (
    (narrowCount * NARROW_WIDTH_EM + regularCount * REGULAR_WIDTH_EM) * fontSize
  );
}

/** Returns the width below which a word of `text` would break, at the system's text size. */
export const estimateMinTextWidth = (text, fontSize) =>
  estimateTextWidth(
    _.maxBy(_.split(text, /\s/), 'length'),
    fontSize * PixelRatio.getFontScale(),
  );
