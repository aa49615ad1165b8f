import {mailPackLink} from '../../support/accounting.js';
import {ADMIN, FINANCE, FINANCE_RECORD, PUBLIC} from './outcomes.js';
import {withNoInput, withQuery} from './samples.js';

const withCurrentMonth = withQuery({month: '2027-01'});

// Earlier than any record of the other samples.
const CLOSED_MONTH = {month: '2001-01'};
const REOPENING = {...CLOSED_MONTH, reason: 'Missed an invoice'};

/** Posts to `path` first, which is refused if the month is already in the state that it leads to. */
const withBodyAfter =
  (body, path, earlierBody) =>
  async ({admin, foreignAdmin}) => {
    await admin.send('POST', path, earlierBody);
    await foreignAdmin.send('POST', path, earlierBody);
    return {body};
  };

// A token opens one month, which here holds no canary value.
async function createTokenSample({server, admin}) {
  const {id} = await mailPackLink(admin, CLOSED_MONTH);
  const {token} = await server.parts.store.packLinks.find(
    admin.member.orgId,
    id,
  );
  return {params: {token}};
}

export const ACCOUNTING_POLICY = {
  'GET /accounting/checklist': [FINANCE, withCurrentMonth],
  'GET /accounting/pack': [FINANCE, withQuery(CLOSED_MONTH)],
  'GET /accounting/pack-links': [FINANCE, withNoInput],
  'POST /accounting/pack-links': [
    FINANCE,
    () => ({body: {...CLOSED_MONTH, to: 'ca@accountant.example'}}),
  ],
  'POST /accounting/pack-links/:id/revoke': [
    FINANCE_RECORD,
    async ({admin}) => ({params: {id: (await mailPackLink(admin)).id}}),
  ],
  'GET /pay/pack/:token': [PUBLIC, createTokenSample],
  'GET /accounting/tally': [FINANCE, withCurrentMonth],
  'GET /accounting/tally/ledgers': [FINANCE, withCurrentMonth],
  'GET /accounting/tally/settings': [FINANCE, withNoInput],
  'PATCH /accounting/tally/settings': [
    FINANCE,
    () => ({body: {ledgerNames: {bank: 'HDFC Current'}}}),
  ],
  'POST /accounting/close': [
    FINANCE,
    withBodyAfter(CLOSED_MONTH, '/accounting/reopen', REOPENING),
  ],
  'POST /accounting/reopen': [
    ADMIN,
    withBodyAfter(REOPENING, '/accounting/close', CLOSED_MONTH),
  ],
};
