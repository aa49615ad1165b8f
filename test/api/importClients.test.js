import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createClient, createDraft} from '../support/billing.js';
import {
  assertOnlyProblem,
  importFile,
  KAVERI_GSTIN,
  listRecords,
  SAHYADRI_GSTIN,
  sendImport,
} from '../support/imports.js';
import {describeApi} from '../support/suites.js';

describeApi('importing clients', server => {
  let admin;
  const importLines = (lines, query) =>
    importFile(admin, 'clients', lines, query);
  const getFirstClient = async () => (await listRecords(admin, 'clients'))[0];

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('saves nothing in a preview', async () => {
    await sendImport(admin, 'clients', ['Name,State', 'Acme,29'], {
      dryRun: true,
    });

    assert.deepEqual(await listRecords(admin, 'clients'), []);
  });

  it('refuses a member', async () => {
    const member = await addMember(server, admin, 'member');

    await assert.rejects(
      sendImport(member, 'clients', ['Name,State', 'Acme,29']),
      {status: 403},
    );
  });

  it('never matches a client of another organisation', async () => {
    await createClient(await createAdmin(server), {name: 'Acme'});

    assertFields(await importLines(['Name,State', 'Acme,29']), {created: 1});
  });

  it('keeps stored values where cells are empty', async () => {
    const client = await createClient(admin, {
      name: 'Acme Pvt Ltd',
      phone: '9000000001',
      billingAddress: '1 MG Road, Mysuru',
    });

    await importLines([
      'Name,State,Email,Phone,Address,City',
      'ACME PVT. LTD.,,a@acme.example,N/A,,Mysuru',
    ]);

    assert.deepEqual(await getFirstClient(), {
      ...client,
      version: 2,
      email: 'a@acme.example',
    });
  });

  it('matches a GSTIN under another spelling of the legal name', async () => {
    const {id} = await createClient(admin, {gstin: KAVERI_GSTIN});
    const name = 'M/s Kaveri Organics Private Limited';

    await importLines(['Name,GSTIN', `${name},${KAVERI_GSTIN}`]);

    assertFields(await getFirstClient(), {id, name});
  });

  it('keeps branches that share a GSTIN apart', async () => {
    const report = await importLines([
      'Name,GSTIN',
      `Acme Mysuru,${KAVERI_GSTIN}`,
      `Acme Hubballi,${KAVERI_GSTIN}`,
    ]);

    assertFields(report, {created: 2, refused: 0});
  });

  it('leaves a head office alone when its branch is imported', async () => {
    const client = await createClient(admin, {gstin: KAVERI_GSTIN});

    await importLines([
      'Name,GSTIN,Address',
      `Kaveri Organics Mysuru,${KAVERI_GSTIN},2 Palace Road`,
    ]);

    assert.deepEqual(await admin.get(`/clients/${client.id}`), client);
  });

  it('names the client whose GSTIN a new one shares', async () => {
    await createClient(admin, {gstin: KAVERI_GSTIN});

    const {rows} = await importLines([
      'Name,GSTIN',
      `Kaveri Foods,${KAVERI_GSTIN}`,
    ]);

    assertFields(rows.created[0], {sharesGstinWith: 'Kaveri Organics'});
  });

  it('names a client that would change, with its old and new values', async () => {
    await createClient(admin, {email: 'old@kaveri.example'});

    const {rows} = await importLines([
      'Name,Email',
      'KAVERI ORGANICS,new@kaveri.example',
    ]);

    assertFields(rows.updated[0], {
      name: 'Kaveri Organics',
      changes: [
        {field: 'email', from: 'old@kaveri.example', to: 'new@kaveri.example'},
      ],
    });
  });

  it('keeps registrations in two states apart', async () => {
    const report = await importLines([
      'Name,GSTIN',
      `Acme,${KAVERI_GSTIN}`,
      `Acme,${SAHYADRI_GSTIN}`,
    ]);

    assertFields(report, {created: 2});
  });

  it('reads a phone and a PIN code that were formatted as numbers', async () => {
    await importLines([
      'Name,State,Phone,PIN',
      'Acme,29.0,9000000001.0,"560,001"',
    ]);

    assertFields(await getFirstClient(), {
      phone: '+919000000001',
      billingAddress: '560001',
    });
  });

  it('skips a repeated row', async () => {
    assertFields(await importLines(['Name,State', 'Acme,29', 'acme,KA']), {
      created: 1,
      skipped: 1,
    });
  });

  it('moves a draft with its client’s state', async () => {
    const {id} = await createDraft(admin);

    await importLines(['Name,State', 'Kaveri Organics,Goa']);

    assertFields(await admin.get(`/documents/${id}`), {
      placeOfSupply: '30',
      igst: '360.00',
    });
  });

  it('applies the default state to new clients only', async () => {
    await createClient(admin);

    await importLines(['Name', 'Acme', 'Kaveri Organics'], {
      defaultStateCode: '30',
    });

    const clients = await listRecords(admin, 'clients');
    assert.deepEqual(
      clients.map(client => client.stateCode),
      ['30', '29'],
    );
  });

  for (const [text, stateCode] of [
    ['7', '07'],
    ['tamilnadu', '33'],
    ['27-Maharashtra', '27'],
    ['Jammu & Kashmir', '01'],
    ['[KL] - Kerala', '32'],
    ['Orissa', '21'],
  ]) {
    it(`reads the state ${text}`, async () => {
      await importLines(['Name,State', `Acme,${text}`]);

      assertFields(await getFirstClient(), {stateCode});
    });
  }

  for (const [line, pattern] of [
    [',29', /Client name is missing/],
    ['Beta', /no state or GSTIN/],
    ['Beta,29-Kerala', /State “29-Kerala”/],
    [`Beta,Goa,${SAHYADRI_GSTIN}`, /do not match the state/],
    ['Beta,29,,not-an-address', /E-mail “not-an-address”/],
    ['Beta,29,,,USD', /Only a client abroad or in an SEZ/],
    ['Acme,29,,new@acme.example', /Repeats row 2/],
    ['Acme,29,29AAACZ9999A1Z1', /already has the GSTIN/],
  ]) {
    it(`refuses the row "${line}" and takes the others`, async () => {
      const report = await importLines([
        'Name,State,GSTIN,Email,Currency',
        `Acme,29,${KAVERI_GSTIN}`,
        line,
      ]);

      assertOnlyProblem(report, 3, pattern);
      assert.equal(report.created, 1);
    });
  }
});
