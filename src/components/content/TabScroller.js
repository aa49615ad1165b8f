import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {sizes} from '~theme';
import {IconButton} from '../buttons/IconButton';

// Layout widths and scroll offsets are fractional.
const ROUNDING_TOLERANCE = 1;

/**
 * A row of tabs. When they overflow, it scrolls to the tab at `selectedX`, and
 * adds an arrow, because the last visible tab may end exactly at the edge.
 */
export const TabScroller = ({selectedX = 0, children}) => {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const isOverflowing = contentWidth > rowWidth + ROUNDING_TOLERANCE;
  const visibleEndX = offset + rowWidth - sizes.touchTarget;
  const isAtEnd = visibleEndX >= contentWidth - ROUNDING_TOLERANCE;

  useEffect(() => {
    if (isOverflowing) {
      scrollRef.current.scrollTo({
        x: Math.max(selectedX - sizes.touchTarget, 0),
      });
    }
  }, [isOverflowing, selectedX]);

  const scrollToNextPage = () =>
    scrollRef.current.scrollTo({
      x: isAtEnd ? 0 : visibleEndX - sizes.touchTarget,
    });

  return (
    <View
      style={styles.row}
      onLayout={({nativeEvent}) => setRowWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={width => setContentWidth(width)}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {isOverflowing && (
        <IconButton
          icon={isAtEnd ? ChevronLeft : ChevronRight}
          color="textSecondary"
          label={t('common.moreTabs')}
          onPress={scrollToNextPage}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {flexGrow: 1},
});
