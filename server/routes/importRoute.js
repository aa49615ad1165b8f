import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {parseUpload, runImport} from '../operations/imports/index.js';

/** Builds the route that imports a spreadsheet. `definition` is as for runImport. */
export const createImportRoute = ({path, query, definition, response}) => ({
  method: 'post',
  path,
  roles: FINANCE_ROLES,
  bodyFormat: 'multipart',
  query,
  prepareInput: (context, input) => parseUpload(context, definition, input),
  run: (context, input) => runImport(context, definition, input),
  response,
});
