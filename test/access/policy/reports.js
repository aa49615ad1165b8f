import {buildLine, createInvoice} from '../../support/billing.js';
import {ADMIN, FINANCE, STAFF} from './outcomes.js';
import {withNoInput, withQuery, YEAR} from './samples.js';

const withYear = withQuery(YEAR);
const withCurrentMonth = withQuery({month: '2027-01'});

/** Calls `path` first, which is refused if the month is already in the state that it leads to. */
const withMonthAfter =
  path =>
  async ({admin, foreignAdmin}) => {
    const body = {month: '2026-05'};
    await admin.send('POST', path, body);
    await foreignAdmin.send('POST', path, body);
    return {body};
  };

async function createCodesSample({admin}) {
  const {id} = await createInvoice(admin, {lines: [buildLine({hsnSac: null})]});
  return {
    body: {codes: [{documentId: id, lineNumbers: [1], hsnSac: '998314'}]},
  };
}

export const REPORT_POLICY = {
  'GET /reports/revenue': [FINANCE, withYear],
  'GET /reports/revenue/csv': [FINANCE, withYear],
  'GET /reports/clients': [FINANCE, withYear],
  'GET /reports/clients/csv': [FINANCE, withYear],
  'GET /reports/margin': [ADMIN, withYear],
  'GET /reports/margin/csv': [ADMIN, withYear],
  'GET /reports/tax': [FINANCE, withYear],
  'GET /reports/tax/csv': [FINANCE, withYear],
  'GET /reports/tds': [FINANCE, withYear],
  'GET /reports/tds/csv': [FINANCE, withYear],
  'GET /reports/exports': [FINANCE, withYear],
  'GET /reports/exports/csv': [FINANCE, withYear],
  'GET /exchange-rates': [FINANCE, withNoInput],
  'GET /reports/hours': [STAFF, withYear],
  'GET /reports/hours/csv': [STAFF, withYear],
  'GET /reports/tasks': [STAFF, withYear],
  'GET /reports/tasks/csv': [STAFF, withYear],

  'GET /gst/gstr1': [FINANCE, withCurrentMonth],
  // The other organisation has no invoices to export.
  'GET /gst/gstr1/csv': [{...FINANCE, foreignAdmin: 409}, withCurrentMonth],
  'GET /gst/gstr1/summary': [FINANCE, withCurrentMonth],
  'GET /gst/gstr1/status': [FINANCE, withCurrentMonth],
  'GET /gst/gstr3b': [FINANCE, withCurrentMonth],
  'GET /gst/filed-months': [FINANCE, withNoInput],
  'POST /gst/gstr1/codes': [{...FINANCE, foreignAdmin: 422}, createCodesSample],
  'POST /gst/gstr1/file': [FINANCE, withMonthAfter('/gst/gstr1/unlock')],
  'POST /gst/gstr1/unlock': [ADMIN, withMonthAfter('/gst/gstr1/file')],
};
