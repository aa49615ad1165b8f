import {useRequest} from '../data/useRequest';
import {useOrganisationActions} from '../organisation/useOrganisationActions';

// Numbering a document changes the organisation's next sequences.
const REVISION_NAMES = ['organisation', 'documents'];

/** Refreshes the session's organisation while the screen has focus. */
export const useOrganisationRequest = () =>
  useRequest(useOrganisationActions().fetchOrganisation, REVISION_NAMES);
