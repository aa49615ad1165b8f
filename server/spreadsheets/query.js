import {createIntegerField} from '@kaambahi/domain/schemas/numberFields';
import _ from 'lodash';
import {z} from 'zod';

const MAX_SHEET_INDEX = 65_535;
const MAPPING_MESSAGE =
  'Send a JSON object that maps each field to a column index or null.';

/** A query parameter whose text is JSON that fits `schema`. */
export const createJsonParameter = (schema, message) =>
  z
    .string(message)
    .transform(text => _.attempt(JSON.parse, text))
    .refine(value => !_.isError(value), message)
    .pipe(schema);

const mappingParameter = createJsonParameter(
  z.record(
    z.string(),
    z.int(MAPPING_MESSAGE).min(0, MAPPING_MESSAGE).nullable(),
    MAPPING_MESSAGE,
  ),
  MAPPING_MESSAGE,
);

/** The query of a route that takes a spreadsheet. */
export const spreadsheetQuery = z.object({
  dryRun: z.stringbool('Use true or false.').default(false),
  mapping: mappingParameter.optional(),
  sheet: createIntegerField(0, MAX_SHEET_INDEX).optional(),
});
