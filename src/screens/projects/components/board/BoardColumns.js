import {TASK_STATUSES} from '@kaambahi/domain/projects/status';
import _ from 'lodash';
import {createRef, memo, useState} from 'react';
import {Animated, ScrollView, StyleSheet} from 'react-native';
import {useTaskMoves} from '~hooks/tasks/useTaskMoves';
import {BoardColumn} from './BoardColumn';
import {BOARD_GAP, BOARD_GUTTER} from './boardLayout';
import {CardGrip} from './CardGrip';
import {TaskCard} from './TaskCard';
import {useBoardDrag} from './useBoardDrag';
import {useColumnPaging} from './useColumnPaging';

const LiftedCard = memo(({task}) => (
  <TaskCard isLifted task={task} grip={<CardGrip />} />
));

export const BoardColumns = ({
  columns,
  layout,
  status,
  onStatusChange,
  isEditable,
}) => {
  const [columnRefs] = useState(() => _.mapValues(columns, () => createRef()));
  const {firstColumnIndex, pagerProps} = useColumnPaging(layout, status);
  const moves = useTaskMoves();
  const showColumn = index => onStatusChange(TASK_STATUSES[index] ?? status);
  const {drag, position, dragHandlers} = useBoardDrag(
    {layout, columns, columnRefs, firstColumnIndex, showColumn},
    moves.moveTask,
  );
  const isAffectedByDrag = columnStatus =>
    [drag?.status, drag?.task.status].includes(columnStatus);

  return (
    <>
      {/* A sideways swipe advances a card, so only the tabs and a drag scroll the board. */}
      <ScrollView
        {...pagerProps}
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}>
        {TASK_STATUSES.map((columnStatus, index) => (
          <BoardColumn
            key={columnStatus}
            ref={columnRefs[columnStatus]}
            status={columnStatus}
            tasks={columns[columnStatus]}
            layout={layout}
            drag={isAffectedByDrag(columnStatus) ? drag : null}
            isVisible={_.inRange(
              index - firstColumnIndex,
              layout.visibleColumnCount,
            )}
            isEditable={isEditable}
            moves={moves}
            dragHandlers={dragHandlers}
          />
        ))}
      </ScrollView>
      {drag && (
        <Animated.View
          aria-hidden
          style={[
            styles.liftedCard,
            {
              width: layout.cardWidth,
              height: layout.cardHeight,
              transform: [
                ...position.getTranslateTransform(),
                {rotate: '1.5deg'},
              ],
            },
          ]}>
          <LiftedCard task={drag.task} />
        </Animated.View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  columns: {gap: BOARD_GAP, paddingHorizontal: BOARD_GUTTER},
  liftedCard: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
