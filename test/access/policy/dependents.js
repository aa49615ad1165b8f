import {ADMIN_RECORD, FINANCE_RECORD} from './outcomes.js';
import {withRecord} from './samples.js';

export const DEPENDENT_POLICY = {
  'GET /clients/:id/dependents': [FINANCE_RECORD, withRecord('client')],
  'GET /documents/:id/dependents': [FINANCE_RECORD, withRecord('invoice')],
  'GET /items/:id/dependents': [FINANCE_RECORD, withRecord('item')],
  'GET /projects/:id/dependents': [FINANCE_RECORD, withRecord('project')],
  'GET /members/:id/dependents': [
    ADMIN_RECORD,
    ({projectMember}) => ({params: {id: projectMember.member.id}}),
  ],
};
