export const createNotificationService = http => ({
  list: query => http.get('/notifications', query),
  count: () => http.get('/notifications/counts'),
  markRead: id => http.post(`/notifications/${id}/read`),
  markAllRead: () => http.post('/notifications/read'),
});
