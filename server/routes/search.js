import {ALL_ROLES} from '@kaambahi/domain/roles';
import {shortTextField} from '@kaambahi/domain/schemas/fields';
import {createIntegerField} from '@kaambahi/domain/schemas/numberFields';
import {normaliseSearchText} from '@kaambahi/domain/search';
import {z} from 'zod';
import {searchRecords} from '../http/reads/search.js';
import {searchResponse} from './responses/reads.js';

const DEFAULT_LIMIT = 5;
const MAX_LIMIT = 25;

export const searchRoutes = [
  {
    method: 'get',
    path: '/search',
    roles: ALL_ROLES,
    query: z.object({
      q: shortTextField.overwrite(normaliseSearchText).pipe(shortTextField),
      limit: createIntegerField(1, MAX_LIMIT).default(DEFAULT_LIMIT),
    }),
    run: searchRecords,
    response: searchResponse,
  },
];
