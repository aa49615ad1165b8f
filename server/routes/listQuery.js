import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import {noteField, shortTextField} from '@kaambahi/domain/schemas/fields';
import {createIntegerField} from '@kaambahi/domain/schemas/numberFields';
import {z} from 'zod';

const DEFAULT_PAGE_SIZE = 50;

export const booleanParameter = z.stringbool('Use true or false.');

/** Builds the query schema of a paged list. Every one of `filters` is optional. */
export const createListQuery = filters =>
  z
    .object({q: shortTextField, after: noteField, ...filters})
    .partial()
    .extend({
      limit: createIntegerField(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    });
