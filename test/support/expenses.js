import {TODAY} from './server.js';

export const buildExpense = (project, fields) => ({
  projectId: project.id,
  date: TODAY,
  amount: 1200,
  description: 'Taxi to the site',
  billable: true,
  ...fields,
});

export const createExpense = (api, project, fields) =>
  api.post('/expenses', buildExpense(project, fields));

export async function createApprovedExpense({admin, member, project}, fields) {
  const {id} = await createExpense(member, project, fields);
  return admin.post(`/expenses/${id}/approve`);
}
