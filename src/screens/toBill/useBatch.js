import _ from 'lodash';
import {useState} from 'react';
import {useErrorMessage} from '~hooks/useErrorMessage';

/**
 * Holds which of `items` are selected, and the outcome of each by its id. An outcome is
 * `{item, result}`, or `{item, message}` after a refusal.
 */
export function useBatch(items, isSelectedByDefault) {
  const getErrorMessage = useErrorMessage();
  const [choices, setChoices] = useState({});
  const [outcomes, setOutcomes] = useState({});
  const isSelected = item => choices[item.id] ?? isSelectedByDefault(item);
  const selectedItems = items.filter(isSelected);

  async function settleItem(item, processItem) {
    try {
      return {item, result: await processItem(item)};
    } catch (error) {
      // Without a status it is no refusal, but a lost connection or a bug, which would fail every item.
      if (!error.status) {
        throw error;
      }
      return {item, message: getErrorMessage(error)};
    }
  }

  /** Processes the selected items in order. One refusal stops no other. */
  async function runBatch(processItem) {
    const batchOutcomes = [];
    for (const item of selectedItems) {
      const outcome = await settleItem(item, processItem);
      batchOutcomes.push(outcome);
      setOutcomes(current => ({...current, [item.id]: outcome}));
    }
    return batchOutcomes;
  }

  return {
    selectedItems,
    outcomes,
    isSelected,
    runBatch,
    toggleItem: item => setChoices({...choices, [item.id]: !isSelected(item)}),
    selectAll: () => setChoices(_.mapValues(_.keyBy(items, 'id'), _.stubTrue)),
  };
}
