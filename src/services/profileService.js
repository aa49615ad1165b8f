export const createProfileService = http => ({
  update: fields => http.patch('/profile', fields),
  getNotificationSettings: () => http.get('/profile/notifications'),
  updateNotificationSettings: changes =>
    http.patch('/profile/notifications', changes),
  changePassword: fields => http.patch('/auth/password', fields),
  listDevices: () => http.get('/auth/devices'),
  signOutDevice: id => http.delete(`/auth/devices/${id}`),
  signOutOtherDevices: () => http.delete('/auth/devices'),
});
