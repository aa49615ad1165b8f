import {recurringRuleListing} from '@kaambahi/domain/listings/recurringRules';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {createQuery} from '../cache/queries';
import {createResource} from '../cache/resource';

export const recurringRules = createResource({
  name: 'recurringRules',
  listing: recurringRuleListing,
  cacheLimit: 200,
  dependsOn: ['clients'],
  getWorkingSetFilters: member =>
    hasFinanceRole(member) ? [{status: 'active'}, {status: 'paused'}] : [],
});

export const recurringRuleCounts = createQuery({
  name: 'recurringRuleCounts',
  dependsOn: ['recurringRules'],
  request: services => services.recurringRules.count(),
});

export const recurringRuleActions = {
  createRule: fields =>
    recurringRules.saveRecord(service => service.create(fields)),
  updateRule: (id, changes) =>
    recurringRules.saveRecord(service => service.update(id, changes)),
  endRule: id => recurringRules.saveRecord(service => service.end(id)),
};
