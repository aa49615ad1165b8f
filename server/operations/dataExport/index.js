import {getExportFileName} from '@kaambahi/domain/organisation/dataExport';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {generateCsvChunks} from '../csv.js';
import {BILLING_FIELDS} from './billingFields.js';
import {COMPANY_FIELDS} from './companyFields.js';
import {WORK_FIELDS} from './workFields.js';
import {generateZipChunks} from './zip.js';

/** The fields of each CSV file. Listing them keeps a new secret column out of the archive. */
export const EXPORTED_FIELDS = {
  ...COMPANY_FIELDS,
  ...BILLING_FIELDS,
  ...WORK_FIELDS,
};

const formatCell = value => (_.isObject(value) ? JSON.stringify(value) : value);

const buildColumns = fields =>
  Object.fromEntries(
    fields.map(field => [_.snakeCase(field), row => formatCell(row[field])]),
  );

const listCsvFiles = (store, orgId) =>
  Object.entries(EXPORTED_FIELDS).map(([tableName, fields]) => ({
    name: `${tableName}.csv`,
    chunks: generateCsvChunks({
      columns: buildColumns(fields),
      batches: store.dataExport.readBatches(orgId, tableName),
    }),
  }));

/** Returns a file for `sendStream`: a zip of CSV files, all read from one snapshot. */
export const exportRecords = ({store, orgId, today}) => ({
  name: getExportFileName(today),
  contentType: 'application/zip',
  streamChunks: writeChunks =>
    store.runTransaction(async snapshot => {
      if (!(await snapshot.dataExport.tryStartSnapshot(orgId))) {
        throw new Refusal('export_in_progress');
      }
      await writeChunks(generateZipChunks(listCsvFiles(snapshot, orgId)));
    }),
});
