import {ACCOUNTS} from '@kaambahi/domain/accounting/ledgerNames';
import {assertVersion, FIRST_VERSION} from '@kaambahi/domain/edits/versions';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';

const DEFAULT_SETTINGS = {version: FIRST_VERSION, ledgerNames: {}};

export const getTallySettings = async ({store, orgId}) =>
  (await store.accounting.findTallySettings(orgId)) ?? DEFAULT_SETTINGS;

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
  const current = await getTallySettings(context);
  assertVersion(current, expectedVersion);

  await store.accounting.saveTallySettings(orgId, {
    version: current.version,
    ledgerNames: _.pickBy({...current.ledgerNames, ...ledgerNames}),
  });
  announceChange(context, 'accounting', FINANCE_TEAM);
  return getTallySettings(context);
}
