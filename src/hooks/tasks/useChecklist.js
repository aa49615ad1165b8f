import {countProgress} from '@kaambahi/domain/projects/checklists';
import {shallowEqual, useSelector} from 'react-redux';
import {checklistActions, selectChecklist} from '~redux/slices/checklistItems';
import {useActions} from '../data/useActions';

export const useChecklist = taskId =>
  useSelector(state => selectChecklist(state, taskId));

export const useChecklistProgress = taskId =>
  useSelector(
    state => countProgress(selectChecklist(state, taskId)),
    shallowEqual,
  );

export const useChecklistActions = () => useActions(checklistActions);
