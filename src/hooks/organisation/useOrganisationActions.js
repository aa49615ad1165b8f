import {
  organisationActions,
  organisationHistory,
} from '~redux/actions/organisationActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';

export const useOrganisationActions = () => useActions(organisationActions);

export const useOrganisationHistory = () => useQuery(organisationHistory).data;
