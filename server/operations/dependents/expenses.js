import {formatRupees} from '@kaambahi/domain/money';
import {billsExpenses} from '@kaambahi/domain/projects/billingTypes';

const toDependent = ({id, description, amount}) => ({
  id,
  name: `${description} (${formatRupees(amount)})`,
});

export async function findBilledExpenses({store, orgId}, {id, limit}) {
  const expenses = await store.expenses.list(orgId, {invoiceId: id, limit});
  return expenses.map(toDependent);
}

/** Finds the project's expenses that wait for approval or for an invoice. */
export async function findOpenExpenses({store, orgId}, {id: projectId, limit}) {
  const submitted = await store.expenses.list(orgId, {
    projectId,
    status: 'submitted',
    limit,
  });
  const unbilled = billsExpenses(await store.projects.find(orgId, projectId))
    ? await store.expenses.listUnbilled(orgId, {projectId})
    : [];
  return [...submitted, ...unbilled].map(toDependent);
}
