import {SIGNED_IN, STAFF} from './outcomes.js';
import {withBody, withQuery} from './samples.js';

export const SYNC_POLICY = {
  'POST /batch': [
    SIGNED_IN,
    withBody({reads: [{path: '/clients'}, {path: '/documents'}]}),
    {isReadOnly: true},
  ],
  'GET /search': [STAFF, withQuery({q: 'a'})],
  'GET /sync/:resource': [
    STAFF,
    ({client}) => ({
      params: {resource: 'clients'},
      query: {filters: JSON.stringify([{limit: 50}]), ids: client.id},
    }),
  ],
};
