import {profileActions} from '~redux/profileActions';
import {useActions} from '../data/useActions';

export const useProfileActions = () => useActions(profileActions);
