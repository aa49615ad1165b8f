import {groupByStatus} from '@kaambahi/domain/projects/tasks';
import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_FONT_SCALE} from '~components/content/AppText';
import {spacing} from '~theme';
import {BoardColumns} from './BoardColumns';
import {calculateBoardLayout} from './boardLayout';
import {ColumnTabs} from './ColumnTabs';

// The least that the header and the two rows of tabs take.
const MIN_HEIGHT_ABOVE_BOARD = 190;

/** Estimates the board's size from the window until it is measured, so that the first frame has cards. */
function useBoardLayout() {
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredSize, setMeasuredSize] = useState(null);
  const {width, height} = measuredSize ?? {
    width: dimensions.width - insets.left - insets.right,
    height:
      dimensions.height - insets.top - insets.bottom - MIN_HEIGHT_ABOVE_BOARD,
  };
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const layout = useMemo(
    () => calculateBoardLayout({width, height, fontScale}),
    [width, height, fontScale],
  );

  function handleLayout({nativeEvent}) {
    // A screen that is covered by another can report no size.
    if (nativeEvent.layout.width > 0) {
      setMeasuredSize(nativeEvent.layout);
    }
  }

  return {layout, handleLayout};
}

/** `status` is the column in view. */
export const Board = ({tasks, status, onStatusChange, isEditable}) => {
  const {layout, handleLayout} = useBoardLayout();
  const columns = useMemo(() => groupByStatus(tasks), [tasks]);

  return (
    <>
      <ColumnTabs
        hasEqualWidths={layout.visibleColumnCount > 1}
        columns={columns}
        value={status}
        onChange={onStatusChange}
      />
      <View style={styles.board} onLayout={handleLayout}>
        <BoardColumns
          columns={columns}
          layout={layout}
          status={status}
          onStatusChange={onStatusChange}
          isEditable={isEditable}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  board: {flex: 1, marginBottom: spacing.md},
});
