import {cellDurationField} from '@kaambahi/domain/schemas/timeEntries';
import {formatCompactDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {
  findFirstStop,
  isEmptyWeekday,
  isTypeable,
  listCells,
} from '@kaambahi/domain/time/grid';
import _ from 'lodash';
import {useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {getDraft, useCellDrafts} from './useCellDrafts';
import {useGridRows} from './useGridRows';

/** Selects one cell of the week at a time, and saves its text when the selection moves on. */
export function useGridEditor(week, previousWeek) {
  const {rows, addRow} = useGridRows(week, previousWeek);
  const {drafts, setText, saveText, clearDrafts} = useCellDrafts();
  // `{rowKey, date}`, or null.
  const [selection, setSelection] = useState(null);

  const cells = listCells(rows);
  const cell = selection && _.find(cells, selection);
  const laterCells = cells.slice(cells.indexOf(cell) + 1);
  const text = (cell && getDraft(drafts, cell)?.text) ?? '';
  const minutes = text ? cellDurationField.safeParse(text).data : cell?.minutes;
  const cellsToFill = cells.filter(
    other =>
      other.rowKey === cell?.rowKey &&
      isEmptyWeekday(other) &&
      !getDraft(drafts, other),
  );

  /** Resolves with the outcome of the cell that it leaves: `{entry?, error?}`. */
  async function moveTo(nextCell) {
    if (nextCell) {
      // The row then stays when its last entry is cleared.
      addRow(nextCell.activity);
    }
    setSelection(nextCell ? _.pick(nextCell, ['rowKey', 'date']) : null);
    return text ? saveText(cell, text) : {entry: cell?.entries[0]};
  }

  function selectCell(position) {
    const nextCell = _.find(cells, position);
    if (!isTypeable(nextCell)) {
      moveTo(null);
      // It has a draft only if its other entries arrived after that was typed.
      setText(nextCell, '');
    } else if (nextCell !== cell) {
      moveTo(nextCell);
    }
  }

  function fillWeekdays() {
    moveTo(findFirstStop(_.reject(laterCells, {rowKey: cell.rowKey})));
    for (const other of cellsToFill) {
      saveText(other, formatCompactDuration(minutes));
    }
  }

  return {
    rows,
    addRow,
    drafts,
    clearDrafts,
    cell,
    text,
    setText: nextText => setText(cell, nextText),
    dayMinutes: sumMinutes([
      {minutes},
      ..._.without(_.filter(cells, {date: cell?.date}), cell),
    ]),
    canFill: minutes > 0 && cellsToFill.length > 0,
    fillWeekdays,
    selectNext() {
      moveTo(findFirstStop(laterCells));
    },
    // These two keep their identity, because rows and effects depend on them.
    selectCell: useLatestCallback(selectCell),
    finishEditing: useLatestCallback(() => moveTo(null)),
  };
}
