import {useNavigation, usePreventRemove} from '@react-navigation/native';
import _ from 'lodash';
import {useConfirmDiscard} from '~hooks/forms/useConfirmDiscard';
import {getDraft} from './useCellDrafts';

/**
 * Returns `settleDrafts`, which saves the selected cell, asks before it discards
 * refused ones, and resolves with whether to go on. Leaving the screen calls it too.
 */
export function useDraftGuard({drafts, cell, finishEditing, clearDrafts}) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const allDrafts = _.flatMap(drafts, _.values);

  async function settleDrafts() {
    const otherDrafts = _.without(allDrafts, cell && getDraft(drafts, cell));
    const hasErrors = _.some([await finishEditing(), ...otherDrafts], 'error');
    if (hasErrors && !(await confirmDiscard())) {
      return false;
    }
    clearDrafts();
    return true;
  }

  usePreventRemove(allDrafts.length > 0, async ({data}) => {
    if (await settleDrafts()) {
      navigation.dispatch(data.action);
    }
  });

  return settleDrafts;
}
