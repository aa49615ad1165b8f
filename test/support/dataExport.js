import {unzipSync} from 'fflate';
import _ from 'lodash';
import Papa from 'papaparse';

/** Maps each file name in the zip to its rows, keyed by heading. */
export const parseArchive = zipBytes =>
  _.mapValues(
    unzipSync(zipBytes),
    bytes =>
      Papa.parse(Buffer.from(bytes).toString(), {header: true, delimiter: ','})
        .data,
  );

export const fetchArchive = async api => parseArchive(await api.get('/export'));
