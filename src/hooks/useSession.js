import {useSelector} from 'react-redux';
import {sessionActions} from '~redux/actions/sessionActions';
import {
  selectMember,
  selectOrganisation,
  selectSession,
} from '~redux/slices/sessionSlice';
import {useActions} from './data/useActions';

export const useSession = () => useSelector(selectSession);

export const useCurrentMember = () => useSelector(selectMember);

export const useOrganisation = () => useSelector(selectOrganisation);

export const useSessionActions = () => useActions(sessionActions);
