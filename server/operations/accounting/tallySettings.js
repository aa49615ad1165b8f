import {ACCOUNTS} from '@kaambahi/domain/accounting/ledgerNames';
import {assertVersion, FIRST_VERSION} from '@kaambahi/domain/edits/versions';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';

const DEFAULT_SETTINGS = {version: FIRST_VERSION, ledgerNames: {}};

export const loadTallySettings = async ({store, orgId}) =>
  (await store.accounting.findTallySettings(orgId)) ?? DEFAULT_SETTINGS;

/** Its `exportedNames` are the defaults, by client id, that differ from the client's own name. */
export async function getTallySettings(context) {
  const clients = await context.store.accounting.listClients(context.orgId);
  const renamed = clients.filter(
    ({name, exportedName}) => exportedName && exportedName !== name,
  );
  return {
    ...(await loadTallySettings(context)),
    exportedNames: _.mapValues(_.keyBy(renamed, 'id'), 'exportedName'),
  };
}

/** Stores the result of `listNewLedgers`, so that later files use the same names. */
export async function recordExportedLedgers(context, ledgers) {
  if (ledgers.length > 0) {
    await runInTransaction(context, async transaction => {
      await transaction.store.accounting.insertExportedLedgers(
        context.orgId,
        ledgers,
      );
      announceChange(transaction, 'accounting', FINANCE_TEAM);
    });
  }
}

async function assertKnownKeys({store, orgId}, ledgerNames) {
  const clientIds = _.map(await store.accounting.listClients(orgId), 'id');
  const [unknownKey] = _.difference(
    Object.keys(ledgerNames),
    ACCOUNTS,
    clientIds,
  );
  if (unknownKey) {
    throw new Refusal(
      'unknown_client',
      {},
      {field: `ledgerNames.${unknownKey}`},
    );
  }
}

/** Changes only the names in `ledgerNames`. */
export async function updateTallySettings(
  context,
  {expectedVersion, ledgerNames},
) {
  const {store, orgId} = context;
  await assertKnownKeys(context, ledgerNames);
  await store.organisations.lock(orgId);
  const current = await loadTallySettings(context);
  assertVersion(current, expectedVersion);

  await store.accounting.saveTallySettings(orgId, {
    version: current.version,
    ledgerNames: _.pickBy({...current.ledgerNames, ...ledgerNames}),
  });
  announceChange(context, 'accounting', FINANCE_TEAM);
  return getTallySettings(context);
}
