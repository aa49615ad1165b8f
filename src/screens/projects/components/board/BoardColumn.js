import {getNextStatus} from '@kaambahi/domain/projects/status';
import {memo, useDeferredValue} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useIsMotionReduced} from '~hooks/useIsMotionReduced';
import {radii, sizes, spacing} from '~theme';
import {BoardCard} from './BoardCard';
import {getRowTop} from './boardLayout';
import {BoardRow} from './BoardRow';
import {arrangeRows} from './columnRows';
import {useColumnScroll} from './useColumnScroll';

const CardRow = memo(({top, height, isAnimated, ...cardProps}) => (
  <BoardRow top={top} height={height} isAnimated={isAnimated}>
    <BoardCard {...cardProps} />
  </BoardRow>
));

export const BoardColumn = memo(
  ({ref, status, tasks, layout, drag, isSelected, ...cardProps}) => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const isMotionReduced = useIsMotionReduced();
    const {rows, dropIndex, rowCount} = arrangeRows(tasks, status, drag);
    const rowsHeight = getRowTop(layout, rowCount);
    const {isRowNearViewport, scrollProps} = useColumnScroll(
      ref,
      layout,
      rowsHeight,
    );
    // The other columns render in the background, after the selected one is on screen.
    const showsCards = useDeferredValue(true, isSelected);
    const mountedRows = rows.filter(
      row => showsCards && (row.isDragged || isRowNearViewport(row.index)),
    );
    const getRowProps = index => ({
      top: getRowTop(layout, index),
      height: layout.cardHeight,
      isAnimated: !isMotionReduced,
    });
    const hintKey = getNextStatus(status) ? 'dragOrSwipe' : 'drag';

    return (
      <View
        role="group"
        aria-label={t(`tasks.statuses.${status}`)}
        style={[
          styles.column,
          {width: layout.columnWidth, backgroundColor: colors.track},
        ]}>
        <ScrollView {...scrollProps} scrollEnabled={drag === null}>
          <View style={{height: rowsHeight}}>
            {dropIndex !== null && (
              <BoardRow {...getRowProps(dropIndex)}>
                <View
                  style={[styles.dropTarget, {borderColor: colors.outline}]}
                />
              </BoardRow>
            )}
            {mountedRows.map(({task, index, isDragged}) => (
              <CardRow
                key={task.id}
                {...getRowProps(index)}
                {...cardProps}
                task={task}
                isDragged={isDragged}
              />
            ))}
          </View>
          {(rowCount === 0 || cardProps.isEditable) && (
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
      </View>
    );
  },
);

const styles = StyleSheet.create({
  column: {borderRadius: radii.header, overflow: 'hidden'},
  dropTarget: {
    flex: 1,
    borderRadius: radii.control,
    borderStyle: 'dashed',
    borderWidth: sizes.indicator,
  },
  hint: {padding: spacing.lg},
});
