import {MONTH} from './gstReturns.js';

export const closeMonth = (api, month = MONTH) =>
  api.post('/accounting/close', {month});

export const reopenMonth = (api, month = MONTH) =>
  api.post('/accounting/reopen', {month, reason: 'Missed an invoice'});

export const fetchTallyFile = (api, month = MONTH) =>
  api.get(`/accounting/tally?month=${month}`);
