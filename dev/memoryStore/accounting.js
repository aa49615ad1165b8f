import _ from 'lodash';

export function createAccountingStores(getTable) {
  const tallySettings = getTable('tallySettings');
  const exportedLedgers = getTable('exportedLedgers');

  return {
    accounting: {
      startSnapshot: _.noop,
      listClients: orgId =>
        getTable('clients')
          .list({orgId})
          .map(client => ({
            ...client,
            exportedName:
              exportedLedgers.find({clientId: client.id})?.name ?? null,
          })),
      insertExportedLedgers: (orgId, ledgers) =>
        _.differenceBy(
          ledgers,
          exportedLedgers.list({orgId}),
          'clientId',
        ).forEach(ledger => exportedLedgers.insert({...ledger, orgId})),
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
