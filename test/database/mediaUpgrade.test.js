import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {addMember, signIn} from '../support/accounts.js';
import {
  getStatus,
  PDF_BYTES,
  PNG_BYTES,
  removeUnusedAfter,
} from '../support/media.js';
import {startUpgradedServer} from '../support/upgrade.js';

const OWNER_EMAIL = 'owner2@firm.example';
const [logoId, earlierLogoId, pdfId, unusedPdfId] = _.times(4, () =>
  randomUUID(),
);

const buildInsert = (id, contentType, bytes) => `
  INSERT INTO media SELECT '${id}', org_id, '${contentType}', '\\x${bytes.toString('hex')}', '2027-01-01'
  FROM members WHERE email = '${OWNER_EMAIL}';`;

const MEDIA_SQL = `
  ${buildInsert(logoId, 'image/png', PNG_BYTES)}
  ${buildInsert(earlierLogoId, 'image/png', PNG_BYTES)}
  ${buildInsert(pdfId, 'application/pdf', PDF_BYTES)}
  ${buildInsert(unusedPdfId, 'application/pdf', PDF_BYTES)}
  UPDATE organisations SET logo_url = '/media/${logoId}';
  UPDATE documents SET pdf_url = '/media/${pdfId}' WHERE type = 'invoice';`;

describe('files that release 1.0.0 stored, after a daily job', () => {
  let server, admin, member;

  before(async () => {
    server = await startUpgradedServer('024', MEDIA_SQL);
    admin = await signIn(server, {email: OWNER_EMAIL});
    member = await addMember(server, admin, 'member');
    await removeUnusedAfter(server, 0);
  });

  after(() => server?.stop());

  it('gives members the current logo unchanged', async () => {
    assert.deepEqual(await member.get(`/media/${logoId}`), PNG_BYTES);
  });

  it('keeps an earlier logo for finance roles only', async () => {
    assert.equal(await getStatus(admin, `/media/${earlierLogoId}`), 200);
    assert.equal(await getStatus(member, `/media/${earlierLogoId}`), 404);
  });

  it('keeps the PDF of each document that shared one', async () => {
    const {items} = await admin.get('/documents?type=invoice');
    assert.ok(items.length > 1);

    for (const {id} of items) {
      const {pdfUrl} = await admin.get(`/documents/${id}`);
      assert.deepEqual(await admin.get(pdfUrl), PDF_BYTES);
    }
  });

  it('still removes an unused PDF', async () => {
    assert.equal(
      await server.parts.store.media.find(admin.member.orgId, unusedPdfId),
      null,
    );
  });
});
