import _ from 'lodash';
import {createAccountStores} from './accounts.js';
import {createClientStores} from './clients.js';
import {createDocumentStores} from './documents.js';
import {createItemStores} from './items.js';
import {createOrganisationStores} from './organisations.js';
import {createPaymentStores} from './payments.js';
import {createTable} from './table.js';

function createSubjectStores(snapshot) {
  const getTable = name => createTable(snapshot, name);
  return {
    ...createAccountStores(getTable),
    ...createClientStores(getTable),
    ...createDocumentStores(getTable),
    ...createItemStores(getTable),
    ...createOrganisationStores(getTable),
    ...createPaymentStores(getTable),
  };
}

/** A stand-in for server/store. A transaction is a snapshot under one lock. */
export function createMemoryStore() {
  let committed = {};
  let lastTransaction = Promise.resolve();

  function runTransaction(work) {
    const transaction = lastTransaction.then(async () => {
      const snapshot = {...committed};
      const result = await work(createSubjectStores(snapshot));
      committed = snapshot;
      return result;
    });
    lastTransaction = transaction.catch(_.noop);
    return transaction;
  }

  // Outside a transaction each call commits by itself, as in PostgreSQL.
  const autoCommitStores = _.mapValues(
    createSubjectStores({}),
    (methods, subject) =>
      _.mapValues(
        methods,
        (method, name) =>
          (...args) =>
            runTransaction(store => store[subject][name](...args)),
      ),
  );

  return {
    ...autoCommitStores,
    runTransaction,
    checkConnection: _.noop,
    close: _.noop,
  };
}
