import {createAdmin} from '../../support/accounts.js';
import {openMembers} from './navigationSteps.js';

export async function openSettings(app, api, tabName) {
  await app.signIn(api);
  await app.openMenuEntry('Settings');
  await app.tapTab(tabName);
}

/** Opens `title` under Company as a new admin, and returns their API client. */
export async function openOrganisationSetting(app, server, title) {
  const admin = await createAdmin(server);
  await openSettings(app, admin, 'Company');
  await app.tapText(title);
  return admin;
}

export async function openMember(app, admin, name) {
  await app.signIn(admin);
  await openMembers(app);
  await app.tapText(name);
}
