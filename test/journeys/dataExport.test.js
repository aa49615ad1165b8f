import {addMinutes} from '@kaambahi/domain/calendar';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {parseArchive} from '../support/dataExport.js';
import {START_TIME} from '../support/server.js';
import {expect, test} from './support/fixtures.js';
import {openSettings} from './support/settingsSteps.js';

test('an admin shares the export, also after the access token has expired', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const {number} = await createInvoice(admin);
  await openSettings(app, admin, 'Company');
  await app.expectText('Automatic reminders are off');
  await app.setTime(addMinutes(START_TIME, 20));

  await app.tapButton('Export all records');

  const {name, base64} = await app.readLastShared();
  expect(name).toBe('kaambahi-export-2027-01-07.zip');
  expect(
    parseArchive(Buffer.from(base64, 'base64'))['documents.csv'],
  ).toMatchObject([{number}]);
});
