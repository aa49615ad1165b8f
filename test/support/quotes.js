import {buildLine, createDraft} from './billing.js';

export const VALID_UNTIL = '2027-01-31';

/** Three lines of 2 × ₹1,000 at 18%, which total ₹7,080. */
export const createQuoteDraft = (api, fields = {}) =>
  createDraft(api, {
    type: 'quote',
    validUntil: VALID_UNTIL,
    lines: ['Research', 'Design', 'Build'].map(description =>
      buildLine({description}),
    ),
    ...fields,
  });

export async function createSentQuote(api, fields) {
  const {id} = await createQuoteDraft(api, fields);
  return api.post(`/quotes/${id}/send`);
}

export async function createAcceptedQuote(api, fields) {
  const {id} = await createSentQuote(api, fields);
  return api.post(`/quotes/${id}/accept`);
}

export const convertQuote = (api, {id}, to) =>
  api.post(`/quotes/${id}/convert`, {to});

export const STAGES = [
  {name: 'Advance', percent: '30'},
  {name: 'Design', percent: '40'},
  {name: 'Launch', percent: '30'},
];

/** An accepted quote of ₹1,00,000.01 before tax, in STAGES. */
export const createStagedQuote = (api, fields) =>
  createAcceptedQuote(api, {
    lines: [buildLine({qty: 1, unitPrice: '100000.01'})],
    stages: STAGES,
    ...fields,
  });

export const billStage = (api, {id}, stageIndex) =>
  api.post(`/quotes/${id}/convert`, {to: 'invoice', stageIndex});

export async function issueStage(api, quote, stageIndex) {
  const {id} = await billStage(api, quote, stageIndex);
  return api.post(`/invoices/${id}/issue`);
}
