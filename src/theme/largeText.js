import {PixelRatio} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Whether system text is too large for a label and an amount to share a line. */
export const isTextLarge = () =>
  PixelRatio.getFontScale() >= MIN_LARGE_FONT_SCALE;
