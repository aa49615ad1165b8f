import {getNextStatus} from '@kaambahi/domain/projects/status';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useIsMotionReduced} from '~hooks/useIsMotionReduced';
import {radii, sizes, spacing} from '~theme';
import {BoardCard} from './BoardCard';
import {getRowTop} from './boardLayout';
import {BoardRow} from './BoardRow';
import {arrangeRows} from './columnRows';
import {SwipeBackground} from './SwipeBackground';
import {useColumnGestures} from './useCardGestures';
import {useColumnScroll} from './useColumnScroll';

const CardRow = memo(
  ({top, height, translateX, isHidden, isAnimated, ...cardProps}) => (
    <BoardRow
      top={top}
      height={height}
      translateX={translateX}
      isHidden={isHidden}
      isAnimated={isAnimated}>
      <BoardCard {...cardProps} />
    </BoardRow>
  ),
);

export const ColumnCards = memo(
  ({
    ref,
    status,
    tasks,
    layout,
    drag,
    isVisible,
    isEditable,
    moves,
    dragHandlers,
  }) => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const isMotionReduced = useIsMotionReduced();
    const {rows, dropIndex, rowCount} = arrangeRows(tasks, status, drag);
    const rowsHeight = getRowTop(layout, rowCount);
    const {isRowNearViewport, scrollProps} = useColumnScroll(
      ref,
      layout,
      rowsHeight,
      isVisible,
    );
    const {swipe, gesture, guardPress} = useColumnGestures({
      status,
      isEditable,
      dragHandlers,
      moveTask: moves.moveTask,
    });
    const mountedRows = rows.filter(
      row => row.isDragged || isRowNearViewport(row.index),
    );
    const swipedRow = swipe && rows.find(row => row.task.id === swipe.taskId);
    const getRowProps = index => ({
      top: getRowTop(layout, index),
      height: layout.cardHeight,
      isAnimated: !isMotionReduced,
    });
    const nextStatus = getNextStatus(status);
    const hintKey = nextStatus ? 'dragOrSwipe' : 'drag';

    return (
      <ScrollView {...scrollProps} scrollEnabled={drag === null}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={{height: rowsHeight}}>
            {dropIndex !== null && (
              <BoardRow {...getRowProps(dropIndex)}>
                <View
                  style={[styles.dropTarget, {borderColor: colors.outline}]}
                />
              </BoardRow>
            )}
            {swipedRow && (
              <BoardRow {...getRowProps(swipedRow.index)}>
                <SwipeBackground
                  status={nextStatus}
                  swipeX={swipe.translateX}
                />
              </BoardRow>
            )}
            {mountedRows.map(row => (
              <CardRow
                key={row.task.id}
                {...getRowProps(row.index)}
                translateX={row === swipedRow ? swipe.translateX : 0}
                isHidden={row.isDragged}
                task={row.task}
                isEditable={isEditable}
                onMove={moves.choosePosition}
                guardPress={guardPress}
                dragHandlers={dragHandlers}
              />
            ))}
          </View>
        </GestureDetector>
        {(rowCount === 0 || isEditable) && (
          <AppText
            variant="caption"
            tone="neutral"
            align="center"
            style={styles.hint}>
            {t(
              rowCount === 0
                ? `tasks.board.empty.${status}`
                : `tasks.board.${hintKey}`,
            )}
          </AppText>
        )}
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  dropTarget: {
    flex: 1,
    borderRadius: radii.control,
    borderStyle: 'dashed',
    borderWidth: sizes.indicator,
  },
  hint: {padding: spacing.lg},
});
