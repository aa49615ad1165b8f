import {activateAccount, registerOwnerEmail} from '../../support/accounts.js';

/** Signs a new owner in, fills setup's required fields, and returns the owner's API client. */
export async function startSetup(app, server) {
  const owner = await activateAccount(server, registerOwnerEmail(server));
  await app.signIn(owner);
  await app.fillField('Legal name', 'Tarang Studio LLP');
  await app.chooseOption('State', 'Karnataka');
  await app.fillField('Address', '1 MG Road, Bengaluru');
  return owner;
}
