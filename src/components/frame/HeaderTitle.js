import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsNarrowerThan} from '~hooks/useIsNarrowerThan';
import {estimateTextWidth, sizes, spacing, textVariants} from '~theme';
import {AppText} from '../content/AppText';

// The header does not scroll, so larger text would leave no room for content.
const MAX_HEADER_FONT_SCALE = 1.3;
// A longer word, such as a file name, would shrink until it is unreadable.
const MAX_SHRINKABLE_LENGTH = 20;
// Wrapping at spaces leaves part of a title's two lines empty.
const USABLE_TITLE_LINE_COUNT = 1.6;
const MIN_WIDTH_FOR_ONE_LINE_SUBTITLE = 360;

/** Uses a smaller size when `title` would not fit beside `buttonCount` buttons. */
export const HeaderTitle = ({title, subtitle, buttonCount, isCompact}) => {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_ONE_LINE_SUBTITLE);
  const availableWidth = width - buttonCount * sizes.touchTarget - spacing.xl;
  const titleWidth = estimateTextWidth(
    title ?? '',
    textVariants.title.fontSize * fontScale,
  );
  // A single word, such as a document number, shrinks instead of breaking.
  const isSingleWord = !title?.includes(' ');
  const canEnlargeTitle =
    estimateTextWidth(
      title ?? '',
      textVariants.section.fontSize *
        Math.min(fontScale, MAX_HEADER_FONT_SCALE),
    ) <=
    availableWidth * USABLE_TITLE_LINE_COUNT;
  const titleLineCount = isNarrow && !canEnlargeTitle ? 3 : 2;

  return (
    <View style={styles.titles}>
      {title ? (
        <AppText
          role="heading"
          variant={
            isCompact || titleWidth > availableWidth ? 'section' : 'title'
          }
          color="onHeader"
          numberOfLines={isSingleWord ? 1 : titleLineCount}
          adjustsFontSizeToFit={
            isSingleWord && title.length <= MAX_SHRINKABLE_LENGTH
          }
          maxFontSizeMultiplier={canEnlargeTitle ? MAX_HEADER_FONT_SCALE : 1}>
          {title}
        </AppText>
      ) : null}
      {subtitle ? (
        <AppText
          variant="caption"
          color="onHeaderSecondary"
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  titles: {justifyContent: 'center'},
});
