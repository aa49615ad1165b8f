import {getRuleStatus} from '../recurring/rules.js';
import {matchesFields, matchesSearch} from './listing.js';

export const recurringRuleListing = {
  sortFields: ['createdAt', 'id'],
  sortOrder: 'desc',
  matchesFilter: (rule, filter) =>
    matchesFields(rule, filter, ['active', 'clientId', 'templateDocId']) &&
    (filter.status === undefined || filter.status === getRuleStatus(rule)) &&
    matchesSearch([rule.clientName], filter.q),
};
