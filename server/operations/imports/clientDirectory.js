import {toClientKey} from '@kaambahi/domain/clients';
import {getGstinStateCode} from '@kaambahi/domain/gst/gstin';
import {quoteText, RowError} from '../../spreadsheets/cells.js';

const LEGAL_WORD =
  /\b(m\/s|the|and|co|company|pvt|private|ltd|limited|llp)\b|\(p\)|&/gi;

/** Also makes `M/s Acme Private Limited` equal to `Acme`. */
const toTradeNameKey = name => toClientKey(name.replace(LEGAL_WORD, ''));

/**
 * Finds an organisation's clients by name and GSTIN, including those that earlier rows add.
 * Branches share a GSTIN, so another name with the same one is another client.
 */
export function createClientDirectory(clients) {
  const clientsByKey = new Map();
  const getKeys = ({name, gstin}) => [
    `name:${toClientKey(name)}`,
    ...(gstin
      ? [`gstin:${gstin}`, `branch:${gstin}:${toTradeNameKey(name)}`]
      : []),
  ];
  const listByKey = key => [...(clientsByKey.get(key) ?? [])];

  function saveClient(client, previous) {
    for (const key of previous ? getKeys(previous) : []) {
      clientsByKey.get(key).delete(previous);
    }
    for (const key of getKeys(client)) {
      clientsByKey.set(key, (clientsByKey.get(key) ?? new Set()).add(client));
    }
  }

  function listMatches({name, gstin}) {
    const sameName = listByKey(`name:${toClientKey(name)}`);
    if (!gstin) {
      return sameName;
    }
    const sameBranch = listByKey(`branch:${gstin}:${toTradeNameKey(name)}`);
    if (sameBranch.length > 0) {
      const sameBoth = sameName.filter(client => client.gstin === gstin);
      return sameBoth.length > 0 ? sameBoth : sameBranch;
    }
    // A registration in another state is another client with the same name.
    return sameName.filter(
      client => !client.gstin || client.stateCode === getGstinStateCode(gstin),
    );
  }

  function findClient({name, gstin}) {
    const [client, ...others] = listMatches({name, gstin});
    if (others.length > 0) {
      throw new RowError(
        `${others.length + 1} clients match ${quoteText(name)}. Give each its own name or GSTIN.`,
      );
    }
    if (gstin && client?.gstin && client.gstin !== gstin) {
      throw new RowError(
        `${quoteText(name)} already has the GSTIN ${client.gstin}, not ${gstin}. Correct the row or the client.`,
      );
    }
    return client;
  }

  function findNameByGstin(gstin) {
    const [client] = clientsByKey.get(`gstin:${gstin}`) ?? [];
    return client?.name;
  }

  clients.forEach(client => saveClient(client));
  return {findClient, findNameByGstin, saveClient};
}
