import {groupByStatus} from '@kaambahi/domain/projects/tasks';
import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_FONT_SCALE} from '~components/content/AppText';
import {spacing} from '~theme';
import {BoardColumns} from './BoardColumns';
import {calculateBoardLayout} from './boardLayout';
import {ColumnTabs} from './ColumnTabs';

/** `status` is the column in view. */
export const Board = ({tasks, status, onStatusChange, isEditable}) => {
  const {fontScale} = useWindowDimensions();
  const [size, setSize] = useState(null);
  const columns = useMemo(() => groupByStatus(tasks), [tasks]);
  const layout = useMemo(
    () =>
      size &&
      calculateBoardLayout({
        ...size,
        fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      }),
    [size, fontScale],
  );

  function handleLayout({nativeEvent}) {
    // A screen that is covered by another can report no size.
    if (nativeEvent.layout.width > 0) {
      setSize(nativeEvent.layout);
    }
  }

  return (
    <>
      <ColumnTabs
        hasEqualWidths={layout?.visibleColumnCount > 1}
        columns={columns}
        value={status}
        onChange={onStatusChange}
      />
      <View style={styles.board} onLayout={handleLayout}>
        {layout && (
          <BoardColumns
            columns={columns}
            layout={layout}
            status={status}
            onStatusChange={onStatusChange}
            isEditable={isEditable}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  board: {flex: 1, marginBottom: spacing.md},
});
