import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';

export const gstr1Summary = createQuery({
  name: 'gstr1Summary',
  dependsOn: ['documents', 'gstReturns', 'organisation'],
  request: (services, period) => services.gstReturns.getSummary(period),
});

export const filedMonths = createQuery({
  name: 'filedMonths',
  dependsOn: ['gstReturns'],
  request: services => services.gstReturns.listFiledMonths(),
});

export const downloadGstr1 =
  (period, format) => (dispatch, getState, services) =>
    services.gstReturns.download(period, format);

export const gstReturnActions = {
  fetchFiledMonths: () => filedMonths.fetchData(),
  markPeriodFiled: (period, expectedRevision) =>
    sendWrite(['gstReturns'], services =>
      services.gstReturns.markFiled(period, expectedRevision),
    ),
  unlockPeriod: (period, reason) =>
    sendWrite(['gstReturns'], services =>
      services.gstReturns.unlock(period, reason),
    ),
};
