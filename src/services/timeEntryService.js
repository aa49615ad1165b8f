import {createResourceService} from './resourceService';

export const createTimeEntryService = http => ({
  ...createResourceService(http, '/time-entries'),
  stop: (id, fields, config) =>
    http.post(`/time-entries/${id}/stop`, fields, config),
  discardTimer: (id, config) =>
    http.delete(`/time-entries/${id}`, {...config, params: {running: true}}),
  getSummary: (projectId, taskId) =>
    http.get('/time-entries/summary', {projectId, taskId}),
});
