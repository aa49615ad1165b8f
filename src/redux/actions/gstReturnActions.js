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

// A write, because the server records each export.
export const downloadGstr1 = (period, format) =>
  sendWrite(['gstReturns'], services =>
    services.gstReturns.download(period, format),
  );

export const gstReturnActions = {
  fetchFiledMonths: () => filedMonths.fetchData(),
  supplyCodes: codes =>
    sendWrite(['documents'], services =>
      services.gstReturns.supplyCodes(codes),
    ),
  markPeriodFiled: (period, expectedRevision) =>
    sendWrite(['gstReturns'], services =>
      services.gstReturns.markFiled(period, expectedRevision),
    ),
  unlockPeriod: (period, reason) =>
    sendWrite(['gstReturns'], services =>
      services.gstReturns.unlock(period, reason),
    ),
};
