import {recordImport} from './records.js';

/** Adds the file's parsed `content` and its `lookupKeys` to `input.file`. It needs no transaction. */
export async function parseUpload({workers, today}, {kind}, input) {
  const {content, ...lookupKeys} = await workers.imports.runTask('parseFile', {
    kind,
    input,
    today,
  });
  return {...input, file: {...input.file, content, lookupKeys}};
}

async function createPlan(context, {kind, loadLookups}, {file, ...options}) {
  const {workers, orgId, today} = context;
  return workers.imports.runTask('planImport', {
    ...options,
    ...(await loadLookups(context, file.lookupKeys)),
    kind,
    context: {orgId, today},
    content: file.content,
  });
}

/**
 * Imports an upload that parseUpload has read, and returns the report. A preview (`dryRun`)
 * makes the same plan, but locks and saves nothing.
 *
 * `definition` is `{kind, lockRecords?, loadLookups, confirmPlan?, savePlan}`. `kind` names its
 * planner in workers/importTasks.js. `confirmPlan` returns false if the plan is already stale.
 */
export async function runImport(context, definition, {dryRun, ...input}) {
  const {store, orgId} = context;
  const {kind, lockRecords, confirmPlan = () => true, savePlan} = definition;
  if (dryRun) {
    return (await createPlan(context, definition, input)).report;
  }

  // The shared lock excludes a change of numbering, but neither payments nor Issue.
  await store.organisations.lockShared(orgId);
  await store.imports.lockByOrganisation(orgId);
  await lockRecords?.(context);
  let plan;
  do {
    plan = await createPlan(context, definition, input);
  } while (!(await confirmPlan(context, plan)));
  const importId = await recordImport(context, input.file, {
    kind,
    recordCount: plan.report.created,
  });
  await savePlan(context, plan, importId);
  return plan.report;
}
