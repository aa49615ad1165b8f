import {
  addHourlyCosts,
  listCostChangeDates,
  listMonthlyCosts,
} from '@kaambahi/domain/members/costs';

async function loadWork({store, orgId}, filter) {
  const members = await store.members.list(orgId, {});
  const work = await store.costs.sumMinutes(
    orgId,
    filter,
    listCostChangeDates(members),
  );
  return addHourlyCosts(members, work);
}

/** Returns the `work`, `erasedCosts` and `expenses` that match `{projectId?, from?, to?}`. Each row has its `projectId`. */
export async function loadCosts(context, filter) {
  const {store, orgId} = context;
  const [work, erasedCosts, expenses] = await Promise.all([
    loadWork(context, filter),
    store.costs.sumErased(orgId, filter),
    store.costs.sumExpenses(orgId, filter),
  ]);
  return {work, erasedCosts, expenses};
}

/** Stores what the hours of `member` cost each project. Call it with the member as they were before erasure. */
export async function saveErasedCosts({store, orgId}, member) {
  const entries = await store.timeEntries.list(orgId, {
    memberId: member.id,
    running: false,
  });
  await store.costs.addErased(orgId, listMonthlyCosts(member, entries));
}
