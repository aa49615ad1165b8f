import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {MEDIA_OWNERS} from '../../server/operations/mediaAccess.js';
import {runSql} from '../support/database.js';
import {
  getStatus,
  PDF_BYTES,
  PNG_BYTES,
  removeUnusedAfter,
  uploadFile,
} from '../support/media.js';
import {describePostgres} from '../support/suites.js';
import {PUBLIC} from './policy/outcomes.js';
import {createCompany} from './support/company.js';
import {sendSample} from './support/requests.js';
import {
  getAllowedCaller,
  listFieldPaths,
  WRITE_ROUTES,
} from './support/routes.js';

const CALLER_NAMES = Object.keys(PUBLIC);

// Every request field that takes an upload, such as `logoUrl` and `attachments.0.url`.
const FILE_FIELDS = WRITE_ROUTES.flatMap(route =>
  listFieldPaths(route.body)
    .filter(path => /url$/i.test(path))
    .map(path => ({route, path})),
);

function getRecordPath({method, path}, {id, mailId}) {
  if (mailId) {
    return `/comments/${id}`;
  }
  return method === 'post' ? `${path}/${id}` : path.replace(':id', id);
}

describePostgres('the owners of files', server => {
  let company;

  before(async () => {
    company = await createCompany(server);
  });

  /** Sends the route's sample, with an upload of `uploader` in the field at `path`. */
  async function sendFile({route, path}, uploader) {
    const caller = getAllowedCaller(company, route);
    const url = await uploadFile(
      uploader ?? caller,
      path === 'pdfUrl' ? PDF_BYTES : PNG_BYTES,
    );
    const sample = _.cloneDeep(await route.createSample(company));
    _.set(sample, `body.${path}`, url);
    return {url, caller, ...(await sendSample(server, route, caller, sample))};
  }

  it('are the tables that delete their files with a row', async () => {
    const triggers = await runSql(
      server,
      "SELECT tgrelid::regclass::text AS table_name FROM pg_trigger WHERE tgfoid = 'delete_owned_media'::regproc",
    );

    assert.deepEqual(
      _.map(triggers, 'table_name').sort(),
      Object.keys(MEDIA_OWNERS).sort(),
    );
  });

  for (const field of FILE_FIELDS) {
    const title = `${field.route.name} ${field.path}`;

    it(`${title} gives the file to exactly those who see its URL in the record`, async () => {
      const {url, body: record} = await sendFile(field);
      assert.ok(JSON.stringify(record).includes(url));

      for (const name of CALLER_NAMES) {
        const caller = company[name];
        const {body} = await caller.send(
          'GET',
          getRecordPath(field.route, record),
        );
        assert.equal(
          (await getStatus(caller, url)) === 200,
          JSON.stringify(body).includes(url),
          name,
        );
      }
    });

    it(`${title} keeps the file from the daily job`, async () => {
      const {url, caller} = await sendFile(field);
      await removeUnusedAfter(server, 25);

      assert.equal(await getStatus(caller, url), 200);
    });

    it(`${title} refuses a colleague's upload`, async () => {
      assert.equal((await sendFile(field, company.otherMember)).status, 422);
    });
  }
});
