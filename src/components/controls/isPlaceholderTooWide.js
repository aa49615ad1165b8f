import {Dimensions} from 'react-native';
import {estimateTextWidth, sizes, spacing, textVariants} from '~theme';
import {MAX_FONT_SCALE} from '../content/AppText';

// On each side: the page's gutter, a card's padding, and the input's border and padding.
const INPUT_INSET = 2 * (2 * spacing.lg + sizes.border + spacing.md);

/** Whether a full-width, single-line input would clip `placeholder`, which TextInput cannot wrap or shrink. */
export function isPlaceholderTooWide(placeholder) {
  const {width, fontScale} = Dimensions.get('window');
  const fontSize =
    textVariants.input.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    estimateTextWidth(placeholder, fontSize) >
    Math.min(width, sizes.content) - INPUT_INSET
  );
}
