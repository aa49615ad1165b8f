import {getMonthStatus} from '@kaambahi/domain/accounting/closing';
import {resolveReturnPeriod} from '@kaambahi/domain/gst/filing';
import {getMonthPeriod, getPeriodStatus} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';
import {loadFiler, loadPeriodRecords} from '../gstReturns/records.js';
import {runReturnTask} from '../gstReturns/tasks.js';
import {CHECKS} from './checks.js';
import {listMonthHistory} from './closing.js';

async function countReturnProblems(context, filer, period) {
  const records = await loadPeriodRecords(context, filer, period);
  const {problemCount} = await runReturnTask(context, 'countProblems', records);
  return problemCount;
}

/** A filed return's problems can no longer be fixed here. */
async function loadReturnState(context, filer, monthPeriod) {
  const period = resolveReturnPeriod(monthPeriod, filer);
  const status = getPeriodStatus(
    period,
    _.map(filer.filings, 'month'),
    context.today,
  );
  return {
    period,
    status,
    problemCount:
      status === 'filed'
        ? 0
        : await countReturnProblems(context, filer, period),
  };
}

export async function getChecklist(context, {month}) {
  const period = getMonthPeriod(month);
  const filer = await loadFiler(context);
  const gstr1 = filer.gstin && (await loadReturnState(context, filer, period));
  const checks = [];
  for (const [kind, runCheck] of Object.entries(CHECKS)) {
    checks.push({kind, ...(await runCheck(context, {period, gstr1, filer}))});
  }
  return {
    month,
    status: getMonthStatus(filer, period, context.today),
    closedThrough: filer.closedThrough,
    checks,
    gstr1: gstr1 && _.omit(gstr1, 'problemCount'),
    history: _.filter(await listMonthHistory(context), {details: {month}}),
  };
}
