import _ from 'lodash';
import {StyleSheet} from 'react-native';

const createStyles = (values, toStyle) =>
  StyleSheet.create(_.mapValues(values, toStyle));

/** Adds the colours as ready-made styles, for components that a screen mounts by the dozen. */
export function addColorStyles(palette) {
  const {colors, tones, shadows} = palette;
  const flat = {backgroundColor: colors.card, borderColor: colors.hairline};
  const raised = {...flat, boxShadow: shadows.card};

  return {
    ...palette,
    colorStyles: {
      texts: createStyles(colors, color => ({color})),
      fills: createStyles(colors, backgroundColor => ({backgroundColor})),
      borders: createStyles(colors, borderColor => ({borderColor})),
      toneTexts: createStyles(tones, ({text}) => ({color: text})),
      toneFills: createStyles(tones, ({tint}) => ({backgroundColor: tint})),
      surfaces: createStyles({flat, raised}, _.identity),
    },
  };
}
