import _ from 'lodash';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {findNearestRow} from './boardLayout';
import {createDragSession} from './dragSession';

// A stalled frame must not scroll past several rows or a column.
const MAX_FRAME_MS = 50;

/** Calls `onFrame(elapsedMs)` on every frame. Returns a function that stops it. */
function startFrameLoop(onFrame) {
  let previousTime;
  let frameId = requestAnimationFrame(function handleFrame(time) {
    frameId = requestAnimationFrame(handleFrame);
    onFrame(Math.min(time - (previousTime ?? time), MAX_FRAME_MS));
    previousTime = time;
  });
  return () => cancelAnimationFrame(frameId);
}

/**
 * `drag` is `{task, status, index}`, and changes only with the drop target. The
 * finger moves `position`, without rendering the board.
 */
export function useBoardDrag(board, moveTask) {
  const {left: boardLeft} = useSafeAreaInsets();
  const [drag, setDrag] = useState(null);
  const [position] = useState(() => new Animated.ValueXY());
  const sessionRef = useRef(null);
  const boardRef = useRef(board);
  useLayoutEffect(() => {
    boardRef.current = board;
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    return startFrameLoop(elapsedMs => {
      const session = sessionRef.current;
      if (session) {
        session.scrollAtEdges(elapsedMs);
        const nextDrag = {task: session.task, ...session.findTarget()};
        setDrag(previous =>
          _.isEqual(previous, nextDrag) ? previous : nextDrag,
        );
      }
    });
  }, [isDragging]);

  const dragHandlers = useMemo(() => {
    // A second finger on another card is ignored.
    const isDragged = task => sessionRef.current?.task.id === task.id;

    function findTaskAt(status, y) {
      const {layout, columns} = boardRef.current;
      const tasks = columns[status];
      const cardTop = y - layout.cardHeight / 2;
      return tasks[findNearestRow(layout, cardTop, tasks.length - 1)];
    }

    function updateDrag(task, {absoluteX, translationX, translationY}) {
      if (isDragged(task)) {
        const pointer = {x: absoluteX - boardLeft, translationX, translationY};
        position.setValue(sessionRef.current.movePointer(pointer));
      }
    }

    function startDrag(task, event) {
      if (!sessionRef.current) {
        sessionRef.current = createDragSession(task, () => boardRef.current);
        updateDrag(task, event);
        setDrag({task, ...sessionRef.current.findTarget()});
      }
    }

    async function endDrag(task, {canceled}) {
      if (!isDragged(task)) {
        return;
      }
      const target = sessionRef.current.findTarget();
      sessionRef.current = null;
      if (!canceled) {
        await moveTask(task, target);
      }
      setDrag(previous => (sessionRef.current ? previous : null));
    }

    return {findTaskAt, startDrag, updateDrag, endDrag};
  }, [boardLeft, position, moveTask]);

  // The drag ends if someone else deletes the task, or moves it to another column.
  const isCardMounted =
    !drag || _.some(board.columns[drag.task.status], {id: drag.task.id});
  useEffect(() => {
    if (!isCardMounted) {
      dragHandlers.endDrag(drag.task, {canceled: true});
    }
  }, [isCardMounted, drag, dragHandlers]);

  return {drag, position, dragHandlers};
}
