import {addMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {calculateWorkValue} from '@kaambahi/domain/timeBilling/charges';
import {calculateMargin} from '@kaambahi/domain/timeBilling/margin';
import {isTimeLine} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import {loadCosts} from '../costs.js';
import {requireVisibleProject} from '../projects/access.js';

async function calculateUninvoicedValue({store, orgId}, project) {
  const work = await store.timeBilling.sumUnbilled(orgId, {
    projectId: project.id,
  });
  const drafts = await store.timeBilling.listDrafts(orgId, project.id);
  return addMoney(
    calculateWorkValue(project, work),
    sumMoneyBy(_.flatMap(drafts, 'lines').filter(isTimeLine), 'taxable'),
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
