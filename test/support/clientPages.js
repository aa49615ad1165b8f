import _ from 'lodash';
import {listComments} from './messages.js';
import {fetchPage} from './paymentLinks.js';
import {TODAY} from './server.js';

export const QUESTION = {
  name: 'Lakshmi Iyer',
  email: 'lakshmi@kaveri.example',
  body: 'Which week do these hours cover?',
};
export const ACCEPTANCE = {decision: 'accept', name: 'Lakshmi Iyer'};

/** Pays two invoices of ₹2,360, less 10% TDS. */
export const TRANSFER = {
  amount: '4,320',
  tds: '400',
  date: TODAY,
  reference: 'HDFCN52700841937',
};

/** An array in `values` is sent as a browser sends ticked checkboxes. */
export const postForm = (url, values) =>
  fetchPage(url, {
    method: 'POST',
    body: new URLSearchParams(
      _.flatMap(values, (value, name) =>
        _.castArray(value).map(item => [name, item]),
      ),
    ),
  });

export const createAccountLink = (api, client) =>
  api.post(`/clients/${client.id}/account-link`);

export const createQuoteLink = (api, quote) =>
  api.post(`/quotes/${quote.id}/link`);

export const getToken = link => _.last(link.url.split('/'));

export const submitTransfer = (link, invoices, fields) =>
  postForm(`${link.url}/transfer`, {
    ...TRANSFER,
    invoiceIds: _.map(invoices, 'id'),
    ...fields,
  });

export const submitQuestion = (link, invoice, fields) =>
  postForm(`${link.url}/invoices/${invoice.id}`, {...QUESTION, ...fields});

export const listQuestions = api => listComments(api, {kind: 'question'});

/** Asks on the account page of the invoice's client, and returns the comment. */
export async function createQuestion(api, invoice, fields) {
  await submitQuestion(
    await createAccountLink(api, {id: invoice.clientId}),
    invoice,
    fields,
  );
  return (await listQuestions(api))[0];
}
