import _ from 'lodash';

/**
 * Returns each task's row `index`, leaving a row free at the drop target. The
 * dragged task takes no row but stays listed, because its card holds the touch.
 */
export function arrangeRows(tasks, status, drag) {
  const dropIndex = drag?.status === status ? drag.index : null;
  const draggedIndex = _.findIndex(tasks, {id: drag?.task.id});
  const hasDraggedTask = draggedIndex >= 0;

  const rows = tasks.map((task, listIndex) => {
    if (listIndex === draggedIndex) {
      return {task, index: dropIndex ?? 0, isDragged: true};
    }
    const index =
      hasDraggedTask && listIndex > draggedIndex ? listIndex - 1 : listIndex;
    const isAfterDrop = dropIndex !== null && index >= dropIndex;
    return {task, index: isAfterDrop ? index + 1 : index, isDragged: false};
  });
  const isReceivingTask = dropIndex !== null && !hasDraggedTask;
  return {rows, dropIndex, rowCount: tasks.length + (isReceivingTask ? 1 : 0)};
}
