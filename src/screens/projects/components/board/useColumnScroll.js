import _ from 'lodash';
import {useDeferredValue, useImperativeHandle, useRef, useState} from 'react';

const OVERSCAN_ROW_COUNT = 5;

/**
 * Tracks which rows are near the viewport, and gives `ref` the means to scroll.
 * A FlatList would unmount the dragged card, which holds the touch, as it scrolls away.
 */
export function useColumnScroll(
  ref,
  {height, rowStride},
  contentHeight,
  isVisible,
) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const [scrolledRowIndex, setScrolledRowIndex] = useState(0);
  // The first frame, and a column that is out of view, have only one screen of rows.
  const overscanRowCount = useDeferredValue(
    isVisible ? OVERSCAN_ROW_COUNT : 0,
    0,
  );
  const maxOffset = Math.max(0, contentHeight - height);
  const topRowIndex = Math.min(scrolledRowIndex, maxOffset / rowStride);

  useImperativeHandle(ref, () => ({
    getOffset: () => offsetRef.current,
    scrollBy(distance) {
      offsetRef.current = _.clamp(offsetRef.current + distance, 0, maxOffset);
      scrollRef.current.scrollTo({y: offsetRef.current, animated: false});
    },
  }));

  return {
    isRowNearViewport: index =>
      _.inRange(
        index - topRowIndex,
        -overscanRowCount,
        height / rowStride + overscanRowCount,
      ),
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll({nativeEvent}) {
        offsetRef.current = nativeEvent.contentOffset.y;
        setScrolledRowIndex(Math.floor(offsetRef.current / rowStride));
      },
    },
  };
}
