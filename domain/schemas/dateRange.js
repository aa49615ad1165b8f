import {z} from 'zod';
import {dateField} from './fields.js';
import {requireValidFields} from './parsing.js';

/** Both ends are inclusive. */
export const dateRangeSchema = z
  .object({from: dateField, to: dateField})
  .refine(({from, to}) => from <= to, {
    ...requireValidFields('from', 'to'),
    path: ['to'],
    error: 'The end date is before the start date. Choose a later one.',
  });
