export {isTextLarge} from './largeText';
export {opacities, radii, sizes, spacing} from './metrics';
export {darkTheme, lightTheme} from './palettes';
export {
  estimateMinTextWidth,
  estimateTextWidth,
  textAlignments,
  textVariants,
} from './typography';
