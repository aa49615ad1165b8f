import {createAdmin} from '../support/accounts.js';
import {refundReceipt} from '../support/advances.js';
import {createInvoiceImport, listRecords} from '../support/imports.js';
import {buildXlsx} from '../support/spreadsheets.js';
import {expect, test} from './support/fixtures.js';

const CLIENTS_CSV = 'Party Name,State\nKaveri Organics,KA\nMeena Stores,';

async function openImport(app, server, listName) {
  await app.signIn(await createAdmin(server));
  await app.openMenuEntry(listName);
  await app.tapButton('Import');
}

async function chooseFile(app, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tapButton('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'export',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

test('imported invoices reach Receivables', async ({app, server}) => {
  await openImport(app, server, 'Invoices');
  await app.expectAccessible();
  await chooseFile(
    app,
    buildXlsx({
      Dues: [
        ['Bill No', 'Party', 'State', 'Date', 'Balance', 'Vch Type'],
        [
          'A-1',
          'Kaveri Organics',
          'Goa',
          new Date('2026-12-01'),
          118000,
          'Fees',
        ],
      ],
    }),
  );
  await app.chooseOption('What is “Fees”?', 'A sale');
  await app.expectText('₹1,18,000.00');
  await app.expectAccessible();

  await app.tapButton('Import 1 invoice');
  await app.tapButton('See receivables');

  await app.expectText('Receivables');
  await app.expectText('Kaveri Organics');
});

test('a default state includes the clients without one', async ({
  app,
  server,
}) => {
  await openImport(app, server, 'Clients');
  await chooseFile(app, CLIENTS_CSV);

  await app.chooseOption('State for clients without one', 'Kerala');
  await app.tapButton('Import 2 clients');
  await app.tapButton('See clients');

  await expect(app.getButton('New client')).toBeVisible();
  await app.expectText('Meena Stores');
});

test('an unrecognised column can be matched', async ({app, server}) => {
  await openImport(app, server, 'Items');
  await chooseFile(app, 'Maal,Price,GST\nKettle,1000,18%');

  await app.chooseOption('Item name', 'Maal');
  await app.expectAccessible();
  await app.tapButton('Preview');
  await app.tapButton('Import 1 item');

  await app.expectText('1 item imported');
});

test('the columns of a recognised layout can still be changed', async ({
  app,
  server,
}) => {
  await openImport(app, server, 'Clients');
  await chooseFile(app, CLIENTS_CSV);
  await app.expectText('Row 3');

  await app.tapButton('Change columns');

  await app.expectText('Match the columns');
});

test('an unreadable file says how to save it again', async ({app, server}) => {
  await openImport(app, server, 'Clients');

  await chooseFile(app, Buffer.from('Name\nCafé Goa', 'latin1'));

  await expect(app.page.getByRole('alert')).toContainText('CSV UTF-8');
});

test('an import with no response can be retried', async ({app, server}) => {
  await openImport(app, server, 'Clients');
  await chooseFile(app, CLIENTS_CSV);
  await app.expectText('Row 3');
  await app.page.route('**/imports/clients?*', route => route.abort(), {
    times: 1,
  });
  await app.tapButton('Import 1 client');
  await expect(app.page.getByRole('alert')).toContainText(
    'may have been saved',
  );

  await app.tapButton('Import 1 client');

  await app.expectText('1 client imported');
});

test('Import more goes on from clients to items', async ({app, server}) => {
  await openImport(app, server, 'Clients');
  await chooseFile(app, 'Party Name,State\nKaveri Organics,KA');
  await app.tapButton('Import 1 client');

  await app.tapButton('Import more');

  await app.expectText('Import items');
});

test('an undo says first what goes and what stays', async ({app, server}) => {
  const admin = await createAdmin(server);
  await createInvoiceImport(admin);
  await refundReceipt(admin, (await listRecords(admin, 'receipts'))[0], 100);
  await app.signIn(admin);
  await app.openMenuEntry('Items');
  await app.tapButton('Import');
  await app.tapButton('Past imports');
  await app.tapText('2 records');
  await app.expectText('Cancel 1 invoice');
  await app.expectText('1 record stays');
  await app.expectAccessible();

  await app.tapButton('Undo import');
  await app.tapDialogButton('Undo import');

  await app.expectText('Partly undone');
  await expect(app.getButton('Undo import')).toHaveCount(0);
});
