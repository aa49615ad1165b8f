import {isProjectLine} from '@kaambahi/domain/expenses/lines';
import {addMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {calculateMargin} from '@kaambahi/domain/timeBilling/margin';
import {
  selectExpected,
  summariseReady,
} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import {loadCosts} from '../costs.js';
import {requireVisibleProject} from '../projects/access.js';
import {loadUnbilled} from './unbilled.js';

async function calculateUninvoicedValue(context, project) {
  const {store, orgId} = context;
  const expected = selectExpected(
    project,
    await loadUnbilled(context, project),
  );
  const drafts = await store.timeBilling.listDrafts(orgId, project.id);
  return addMoney(
    summariseReady(project, expected).value,
    sumMoneyBy(_.flatMap(drafts, 'lines').filter(isProjectLine), 'taxable'),
  );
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
