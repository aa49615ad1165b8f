import {RULE_STATUSES} from '@kaambahi/domain/recurring/rules';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {
  ruleChangesSchema,
  ruleSchema,
} from '@kaambahi/domain/schemas/recurringRules';
import {z} from 'zod';
import {
  countRules,
  createRule,
  endRule,
  getRule,
  listRules,
  updateRule,
} from '../operations/recurring/rules.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {
  ruleBodySource,
  ruleCountsResponse,
  ruleResponse,
} from './responses/billing.js';
import {definePage} from './responses/values.js';

const ruleQuery = createListQuery({
  status: z.enum(RULE_STATUSES),
  active: booleanParameter,
  clientId: idField,
  templateDocId: idField,
});

export const recurringRuleRoutes = [
  {
    method: 'get',
    path: '/recurring-rules',
    roles: FINANCE_ROLES,
    query: ruleQuery,
    run: listRules,
    response: definePage(ruleResponse),
  },
  {
    method: 'post',
    path: '/recurring-rules',
    roles: FINANCE_ROLES,
    body: ruleSchema,
    bodySource: ruleBodySource,
    run: createRule,
    response: ruleResponse,
    getCreated: getRule,
    status: 201,
  },
  {
    method: 'get',
    path: '/recurring-rules/counts',
    roles: FINANCE_ROLES,
    run: countRules,
    response: ruleCountsResponse,
  },
  {
    method: 'get',
    path: '/recurring-rules/:id',
    roles: FINANCE_ROLES,
    run: getRule,
    response: ruleResponse,
  },
  {
    method: 'patch',
    path: '/recurring-rules/:id',
    roles: FINANCE_ROLES,
    body: ruleChangesSchema,
    bodySource: ruleBodySource,
    run: updateRule,
    response: ruleResponse,
    getCurrent: getRule,
  },
  {
    method: 'post',
    path: '/recurring-rules/:id/end',
    roles: FINANCE_ROLES,
    run: endRule,
    response: ruleResponse,
  },
];
