export {isTextLarge} from './largeText';
export {opacities, radii, sizes, spacing} from './metrics';
export {darkTheme, lightTheme} from './palettes';
export {
  estimateTextWidth,
  fonts,
  textAlignments,
  textVariants,
} from './typography';
