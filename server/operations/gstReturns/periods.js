import {formatMonth} from '@kaambahi/domain/dateFormats';
import {Refusal} from '@kaambahi/domain/refusals/index';

/**
 * Rejects a `date` in a filed month. The caller holds `organisations.lockShared`,
 * so the month cannot be filed between this check and the commit.
 */
export async function assertPeriodOpen({store, orgId}, date) {
  if (await store.gstReturns.findFiledMonth(orgId, date.slice(0, 7))) {
    throw new Refusal('period_filed', {month: formatMonth(date)});
  }
}
