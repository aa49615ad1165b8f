export function createNotificationSettingsStores(getTable) {
  const table = getTable('notificationSettings');
  const findSettings = (orgId, memberId) => table.find({orgId, memberId});

  return {
    notificationSettings: {
      find: findSettings,
      lockOrInsert: defaults =>
        findSettings(defaults.orgId, defaults.memberId) ??
        table.insert(defaults),
      listRecipients: (orgId, memberIds, kind) =>
        getTable('members')
          .list({orgId, active: true})
          .filter(({id}) => memberIds.includes(id))
          .filter(
            ({id}) => !findSettings(orgId, id)?.mutedKinds.includes(kind),
          ),
      update: settings => table.update({memberId: settings.memberId}, settings),
      remove: (orgId, memberId) => table.remove({orgId, memberId}),
    },
  };
}
