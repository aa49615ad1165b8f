import {MONTH} from './gstReturns.js';

export const closeMonth = (api, month = MONTH) =>
  api.post('/accounting/close', {month});

export const reopenMonth = (api, month = MONTH) =>
  api.post('/accounting/reopen', {month, reason: 'Missed an invoice'});
