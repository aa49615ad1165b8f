import {
  addHourlyCosts,
  listCostChangeDates,
  listMonthlyCosts,
} from '@kaambahi/domain/members/costs';

/** Returns the `work`, `erasedCosts` and `expenses` that match `{projectId?, from?, to?}`. Each row has its `projectId`. */
export async function loadCosts({store, orgId}, filter) {
  const members = await store.members.list(orgId, {});
  const work = await store.costs.sumMinutes(
    orgId,
    filter,
    listCostChangeDates(members),
  );
  return {
    work: addHourlyCosts(members, work),
    erasedCosts: await store.costs.sumErased(orgId, filter),
    expenses: await store.costs.sumExpenses(orgId, filter),
  };
}

/** Stores what the hours of `member` cost each project. Call it with the member as they were before erasure. */
export async function saveErasedCosts({store, orgId}, member) {
  const entries = await store.timeEntries.list(orgId, {
    memberId: member.id,
    running: false,
  });
  await store.costs.addErased(orgId, listMonthlyCosts(member, entries));
}
