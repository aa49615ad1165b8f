import {getNextStatus} from '@kaambahi/domain/projects/status';
import {useNavigation} from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {CardGrip} from './CardGrip';
import {SwipeBackground} from './SwipeBackground';
import {TaskCard} from './TaskCard';
import {useCardGestures} from './useCardGestures';

/** Lists the reorderings that "Move to" offers, for people who cannot drag. */
const listPositions = (index, taskCount) =>
  [
    index > 1 && {key: 'top', icon: ArrowUpToLine, index: 0},
    index > 0 && {key: 'up', icon: ArrowUp, index: index - 1},
    index < taskCount - 1 && {key: 'down', icon: ArrowDown, index: index + 1},
  ].filter(Boolean);

export const BoardCard = memo(
  ({task, columnTasks, isDragged, isEditable, moves, dragHandlers}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {moveTask, chooseColumn} = moves;
    const {swipeX, cardGesture, gripGesture, guardPress} = useCardGestures({
      task,
      isEditable,
      dragHandlers,
      moveTask,
    });
    const nextStatus = getNextStatus(task.status);

    const openTask = () => navigation.push('Task', {id: task.id});
    const openMoveSheet = () =>
      chooseColumn(
        task,
        listPositions(columnTasks.indexOf(task), columnTasks.length).map(
          ({key, icon, index}) => ({
            label: t(`tasks.positions.${key}`),
            icon,
            onPress: () => moveTask(task, {status: task.status, index}),
          }),
        ),
      );

    const grip = isEditable && (
      <GestureDetector gesture={gripGesture}>
        <CardGrip
          label={t('tasks.moveNamed', {title: task.title})}
          onPress={guardPress(openMoveSheet)}
        />
      </GestureDetector>
    );

    return (
      <GestureDetector gesture={cardGesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={[styles.fill, isDragged && styles.hidden]}>
          {nextStatus && (
            <SwipeBackground status={nextStatus} swipeX={swipeX} />
          )}
          <Animated.View
            style={[styles.fill, {transform: [{translateX: swipeX}]}]}>
            <TaskCard task={task} grip={grip} onPress={guardPress(openTask)} />
          </Animated.View>
        </View>
      </GestureDetector>
    );
  },
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {opacity: 0},
});
