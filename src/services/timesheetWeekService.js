export const createTimesheetWeekService = http => ({
  list: query => http.get('/timesheet-weeks', query),
  listUnsubmitted: date => http.get('/timesheet-weeks/unsubmitted', {date}),
  remind: fields => http.post('/timesheet-weeks/reminders', fields),
  get: id => http.get(`/timesheet-weeks/${id}`),
  submit: id => http.post(`/timesheet-weeks/${id}/submit`),
  approve: id => http.post(`/timesheet-weeks/${id}/approve`),
  reject: (id, reason) => http.post(`/timesheet-weeks/${id}/reject`, {reason}),
  reopen: (id, reason) => http.post(`/timesheet-weeks/${id}/reopen`, {reason}),
});
