import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {strToU8, unzipSync, zipSync} from 'fflate';
import _ from 'lodash';
import Papa from 'papaparse';
import {PDF_BYTES, PNG_BYTES} from '../support/media.js';
import {buildCsv, buildXlsx} from '../support/spreadsheets.js';
import {describePostgres} from '../support/suites.js';
import {corruptFile, listBadValues} from './support/badValues.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {POLICY_ROUTES} from './support/routes.js';

const XLSX_BYTES = buildXlsx({
  Sheet1: [
    ['Name', 'State'],
    ['Deccan Looms', 'Goa'],
  ],
});
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

const replaceXlsxPart = (name, xml) =>
  zipSync({...unzipSync(XLSX_BYTES), [name]: strToU8(xml)});

const BROKEN_FILES = [
  '',
  '"unclosed quote',
  '\0\0\0\0',
  JPEG_SIGNATURE,
  Buffer.concat([JPEG_SIGNATURE, PNG_BYTES]),
  PDF_BYTES.subarray(0, 5),
  zipSync({}),
  ...corruptFile(PNG_BYTES),
  ...corruptFile(XLSX_BYTES),
  ...Object.keys(unzipSync(XLSX_BYTES)).flatMap(name => [
    replaceXlsxPart(name, '<a'),
    replaceXlsxPart(name, '<a/>'),
  ]),
];

const buildPart = disposition =>
  `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nName\r\n`;
const FILE_PART = buildPart('name="file"; filename="a.csv"');

const BROKEN_ENVELOPES = [
  FILE_PART,
  `${FILE_PART}${FILE_PART}--edge--`,
  `${buildPart('name="other"; filename="a.csv"')}--edge--`,
  `${buildPart('name=""; filename="a.csv"')}--edge--`,
  `${buildPart('name="file"; filename*=utf-8\'\'a%00.csv')}--edge--`,
  `${buildPart('name="a[99999999999][__proto__]"')}--edge--`,
  '--edge\r\n broken header\r\n\r\n--edge--',
];

/** Returns a file like `csv` for each bad value, with a row for each column that holds it. */
function listFilesWithBadCells(csv) {
  const [header, row] = Papa.parse(csv).data;
  const cells = listBadValues().map(({json, value}) =>
    _.isString(value) ? value : json,
  );
  // The first cell differs in each row, so that no row is skipped as a duplicate.
  const buildRow = () => [_.uniqueId(row[0]), ..._.tail(row)];
  return cells.map(cell =>
    buildCsv([
      header,
      ...header.map((heading, index) => _.set(buildRow(), index, cell)),
    ]),
  );
}

describePostgres('broken uploads', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  /** Each of `changesList` replaces part of the route's valid sample. */
  async function assertNoServerError(route, changesList) {
    const sample = await route.createSample(company);
    const failedIndexes = [];
    for (const [index, changes] of changesList.entries()) {
      const {status} = await sendSample(server, route, company.admin, {
        ...sample,
        ...changes,
      });
      if (status >= 500) {
        failedIndexes.push(index);
      }
    }
    assert.deepEqual(failedIndexes, []);
  }

  for (const route of _.filter(POLICY_ROUTES, {bodyFormat: 'multipart'})) {
    it(`${route.name} gives no server error for a broken file`, () =>
      assertNoServerError(
        route,
        BROKEN_FILES.map(file => ({file})),
      ));

    it(`${route.name} gives no server error for a broken multipart body`, () => {
      const headers = {'Content-Type': 'multipart/form-data; boundary=edge'};
      return assertNoServerError(
        route,
        BROKEN_ENVELOPES.map(rawBody => ({rawBody, headers})),
      );
    });

    if (route.path !== '/media') {
      it(`${route.name} gives no server error for a bad value in any cell`, async () => {
        const {file: csv} = await route.createSample(company);
        await assertNoServerError(
          route,
          listFilesWithBadCells(csv).map(file => ({file})),
        );
      });
    }
  }
});
