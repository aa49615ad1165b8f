import {sendRead} from '../cache/requests';

export const dependentActions = {
  fetchDependents: (resource, id) =>
    sendRead(services => services.dependents.list(resource, id)),
};
