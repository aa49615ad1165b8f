import {importListing} from '@kaambahi/domain/listings/imports';
import {createResource} from '../cache/resource';

export const imports = createResource({
  name: 'imports',
  listing: importListing,
  dependsOn: ['documents', 'bankLines'],
});
