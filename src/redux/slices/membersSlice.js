import {memberListing} from '@kaambahi/domain/listings/members';
import {createResource} from '../cache/resource';

export const members = createResource({
  name: 'members',
  listing: memberListing,
  cacheLimit: 500,
  getWorkingSetFilters: () => [{}],
});
