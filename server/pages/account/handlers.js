import {questionSchema} from '@kaambahi/domain/schemas/clientPages';
import {dateRangeSchema} from '@kaambahi/domain/schemas/dateRange';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import {accountTransferSchema} from '@kaambahi/domain/schemas/paymentLinks';
import _ from 'lodash';
import {askQuestion} from '../../operations/clientAccounts/questions.js';
import {
  getAccountDues,
  getAccountInvoice,
  getAccountOverview,
  getAccountStatement,
  getAccountStatementPdf,
  getSettledInvoices,
} from '../../operations/clientAccounts/reading.js';
import {reportTransfer} from '../../operations/clientAccounts/transfers.js';
import {submitForm} from '../forms.js';
import {getPublicPath} from '../layout.js';
import {renderInvoicePage} from './invoicePage.js';
import {renderOverviewPage, renderSettledPage} from './overviewPage.js';
import {renderStatementPage} from './statementPage.js';
import {renderTransferPage} from './transferPage.js';

const RECENT_SETTLED_COUNT = 10;
const SETTLED_PAGE_SIZE = 50;

const getLinkPath = (context, token) =>
  getPublicPath(context, `/pay/account/${token}`);

async function showPage(
  context,
  {refusedForm, ...input},
  loadDetails,
  renderPage,
) {
  const details = await loadDetails(context, input);
  const linkPath = getLinkPath(context, input.token);
  return {
    markup: await renderPage(context, {...details, linkPath, refusedForm}),
  };
}

export const showOverview = (context, input) =>
  showPage(
    context,
    {...input, limit: RECENT_SETTLED_COUNT},
    getAccountOverview,
    renderOverviewPage,
  );

export const showSettledInvoices = (context, input) =>
  showPage(
    context,
    {...input, limit: SETTLED_PAGE_SIZE},
    getSettledInvoices,
    renderSettledPage,
  );

export const showInvoice = (context, input) =>
  showPage(context, input, getAccountInvoice, renderInvoicePage);

export const showTransferPage = (context, input) =>
  showPage(context, input, getAccountDues, renderTransferPage);

export const submitQuestion = (context, {token, invoiceId, ...values}) =>
  submitForm({
    values,
    saveValues: () =>
      askQuestion(context, {
        token,
        invoiceId,
        ...parseInput(questionSchema, values),
      }),
    redirectPath: `${getLinkPath(context, token)}/invoices/${invoiceId}#questions`,
    showPage: refusedForm =>
      showInvoice(context, {token, invoiceId, refusedForm}),
  });

export function submitTransfer(context, {token, invoiceIds, ...fields}) {
  const values = {...fields, invoiceIds: _.castArray(invoiceIds)};
  return submitForm({
    values,
    saveValues: () =>
      reportTransfer(context, {
        token,
        ...parseInput(accountTransferSchema, values),
      }),
    redirectPath: `${getLinkPath(context, token)}#top`,
    showPage: refusedForm => showTransferPage(context, {token, refusedForm}),
  });
}

/** Returns `{period}`, `{refusedForm}`, or `{}` if no date was typed. */
function parsePeriod(values) {
  if (!values.from && !values.to) {
    return {};
  }
  const result = _.attempt(parseInput, dateRangeSchema, values);
  return _.isError(result)
    ? {refusedForm: {values, refusal: result}}
    : {period: result};
}

export async function showStatement(context, {token, ...values}) {
  const {period, refusedForm} = parsePeriod(values);
  const page = await showPage(
    context,
    {token, period, refusedForm},
    getAccountStatement,
    renderStatementPage,
  );
  return {...page, status: refusedForm?.refusal.status};
}

export function downloadStatement(context, {token, ...values}) {
  const {period} = parsePeriod(values);
  return period
    ? getAccountStatementPdf(context, {token, period})
    : showStatement(context, {token, ...values});
}
