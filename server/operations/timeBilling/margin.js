import {isForeign} from '@kaambahi/domain/currencies';
import {isProjectLine} from '@kaambahi/domain/expenses/lines';
import {
  addMoney,
  convertToRupees,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '@kaambahi/domain/money';
import {calculateMargin} from '@kaambahi/domain/timeBilling/margin';
import {
  selectExpected,
  summariseReady,
} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import {loadCosts} from '../costs.js';
import {sumRemainingValue} from '../documents/contracts.js';
import {requireVisibleProject} from '../projects/access.js';
import {loadUnbilled} from './unbilled.js';

/** Uses the rate of the latest invoice in `currency`. Without one, the amount cannot be counted. */
async function estimateRupees({store, orgId}, amount, currency) {
  const rate = _.find(await store.documents.listLatestRates(orgId), {currency});
  return rate ? convertToRupees(amount, rate) : ZERO;
}

async function calculateUninvoicedValue(context, project) {
  const {store, orgId} = context;
  const expected = selectExpected(
    project,
    await loadUnbilled(context, project),
  );
  const drafts = await store.timeBilling.listDrafts(orgId, project.id);
  const value = sumMoney([
    summariseReady(project, expected).value,
    sumMoneyBy(_.flatMap(drafts, 'lines').filter(isProjectLine), 'taxable'),
    await sumRemainingValue(context, project),
  ]);
  return isForeign(project)
    ? addMoney(
        await estimateRupees(context, value, project.currency),
        sumMoneyBy(expected.expenses, 'amount'),
      )
    : value;
}

export async function getProjectMargin(context, {id}) {
  const {store, orgId} = context;
  const project = await requireVisibleProject(context, id);
  const {revenue} = await store.timeBilling.sumRevenue(orgId, id);
  return calculateMargin({
    revenue,
    uninvoiced: await calculateUninvoicedValue(context, project),
    ...(await loadCosts(context, {projectId: id})),
  });
}
