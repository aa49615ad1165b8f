import _ from 'lodash';

export const combineRequests = requests => ({
  hasData: _.every(requests, 'hasData'),
  isPartial: _.some(requests, 'isPartial'),
  isSnapshot: _.some(requests, 'isSnapshot'),
  isLoading: _.some(requests, 'isLoading'),
  error: _.find(requests, 'error')?.error ?? null,
  reload: () => Promise.all(requests.map(request => request.reload())),
});
