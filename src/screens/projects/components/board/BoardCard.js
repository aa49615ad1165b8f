import {getNextStatus} from '@kaambahi/domain/projects/status';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useTranslation} from '~context/TranslationContext';
import {CardGrip} from './CardGrip';
import {SwipeBackground} from './SwipeBackground';
import {TaskCard} from './TaskCard';
import {useCardGestures} from './useCardGestures';

export const BoardCard = memo(
  ({task, isDragged, isEditable, moves, dragHandlers}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {moveTask, choosePosition} = moves;
    const {swipeX, cardGesture, gripGesture, guardPress} = useCardGestures({
      task,
      isEditable,
      dragHandlers,
      moveTask,
    });
    const nextStatus = getNextStatus(task.status);

    const openTask = () => navigation.push('Task', {id: task.id});
    const openMoveSheet = () => choosePosition(task);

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
