import {organisationActions} from '~redux/actions/organisationActions';
import {useActions} from '../data/useActions';

export const useOrganisationActions = () => useActions(organisationActions);
