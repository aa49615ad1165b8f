import _ from 'lodash';

export function createAccountingStores(getTable) {
  const tallySettings = getTable('tallySettings');

  return {
    accounting: {
      startSnapshot: _.noop,
      listClients: orgId => getTable('clients').list({orgId}),
      findTallySettings(orgId) {
        const settings = tallySettings.find({orgId});
        return settings && _.omit(settings, 'orgId');
      },
      saveTallySettings: (orgId, settings) =>
        tallySettings.replace(
          {orgId},
          {...settings, orgId, version: settings.version + 1},
        ),
    },
  };
}
