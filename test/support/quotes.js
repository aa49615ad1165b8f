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
