import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {GestureDetector} from 'react-native-gesture-handler';
import {useTranslation} from '~context/TranslationContext';
import {CardGrip} from './CardGrip';
import {TaskCard} from './TaskCard';
import {useGripGesture} from './useCardGestures';

const DraggableGrip = ({task, dragHandlers, onPress}) => {
  const {t} = useTranslation();
  const {gesture, guardPress} = useGripGesture(task, dragHandlers);

  return (
    <GestureDetector gesture={gesture}>
      <CardGrip
        label={t('tasks.moveNamed', {title: task.title})}
        onPress={guardPress(onPress)}
      />
    </GestureDetector>
  );
};

export const BoardCard = memo(
  ({task, isEditable, dragHandlers, guardPress, onMove}) => {
    const navigation = useNavigation();
    const openTask = () => navigation.push('Task', {id: task.id});
    const grip = isEditable && (
      <DraggableGrip
        task={task}
        dragHandlers={dragHandlers}
        onPress={guardPress(() => onMove(task))}
      />
    );

    return <TaskCard task={task} grip={grip} onPress={guardPress(openTask)} />;
  },
);
