import {recurringRuleListing} from '@kaambahi/domain/listings/recurringRules';
import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import _ from 'lodash';
import {selectPage} from './table.js';

export function createRecurringRuleStores(getTable) {
  const rules = getTable('recurringRules');

  const listRules = match =>
    rules.list(match).map(rule => {
      const client = getTable('clients').find({id: rule.clientId});
      return {
        ...rule,
        clientName: client.name,
        clientStateCode: client.stateCode,
        clientGstin: client.gstin,
        clientGstCategory: client.gstCategory,
        currency: client.currency,
      };
    });
  const findRule = (orgId, id) => listRules({orgId, id})[0] ?? null;

  return {
    recurringRules: {
      find: findRule,
      lock: findRule,
      findOldestDue: (orgId, today, excludedIds) =>
        _.sortBy(listRules({orgId, active: true}), ['nextRunDate', 'id']).find(
          rule => rule.nextRunDate <= today && !excludedIds.includes(rule.id),
        ) ?? null,
      list: (orgId, filter) =>
        selectPage(recurringRuleListing, listRules({orgId}), filter),
      countByStatus: orgId =>
        _.map(
          _.countBy(rules.list({orgId}), getRuleStatus),
          (ruleCount, status) => ({status, ruleCount}),
        ),
      insert: rules.insert,
      update: rule => rules.update({id: rule.id}, rule),
    },
  };
}
