import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {cellDurationField} from '@kaambahi/domain/schemas/timeEntries';
import _ from 'lodash';
import {useState} from 'react';
import {useTimeActions} from '~hooks/time/useTimeEntries';
import {createMutex} from '~redux/queue/mutex';

export const getDraft = (drafts, {rowKey, date}) => drafts[rowKey]?.[date];

// Other rows keep their identity, so that a key press renders one row.
const replaceDraft = (drafts, {rowKey, date}, draft) => ({
  ...drafts,
  [rowKey]: _.pickBy({...drafts[rowKey], [date]: draft}),
});

/**
 * Holds what was typed into cells and is not saved, as `{text, error?}` by row
 * key and date. A refused draft stays in its cell until it is corrected.
 */
export function useCellDrafts() {
  const {saveCell} = useTimeActions();
  const [drafts, setDrafts] = useState({});
  // Each save must see the one before it, or quick typing could pass the day's cap.
  const [runExclusively] = useState(createMutex);

  const setDraft = (cell, draft) =>
    setDrafts(current => replaceDraft(current, cell, draft));

  /** Resolves with `{entry}`, or with `{error}` if the cell refuses `text`. */
  async function saveText(cell, text) {
    const draft = {text};
    setDraft(cell, draft);
    const outcome = await runExclusively(() =>
      saveCell(cell, parseInput(cellDurationField, text)),
    ).then(
      entry => ({entry}),
      error => ({error}),
    );
    setDrafts(current =>
      getDraft(current, cell) === draft
        ? replaceDraft(current, cell, outcome.error && {text, ...outcome})
        : current,
    );
    return outcome;
  }

  return {
    drafts,
    saveText,
    setText: (cell, text) => setDraft(cell, text && {text}),
    clearDrafts: () => setDrafts({}),
  };
}
