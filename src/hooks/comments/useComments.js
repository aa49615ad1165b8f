import {commentActions, comments} from '~redux/slices/commentsSlice';
import {useActions} from '../data/useActions';
import {useRecordList} from '../data/useRecordList';

export const useCommentList = filter => useRecordList(comments, filter);

export const useCommentActions = () => useActions(commentActions);
