import {organisationActions} from '~redux/organisationActions';
import {useActions} from './data/useActions';

export const useOrganisationActions = () => useActions(organisationActions);
