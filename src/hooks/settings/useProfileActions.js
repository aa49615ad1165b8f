import {profileActions} from '~redux/actions/profileActions';
import {useActions} from '../data/useActions';

export const useProfileActions = () => useActions(profileActions);
