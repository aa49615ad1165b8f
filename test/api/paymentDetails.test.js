import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

const SUBJECT = 'The bank or UPI details of Test Studio LLP were changed';

describeApi('bank and UPI details', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server, {
      adminName: 'Asha Rao',
      upiId: 'studio@examplebank',
      bankIfsc: 'HDFC0001234',
    });
  });

  const updateOrganisation = changes => admin.patch('/organisation', changes);

  const listHistory = async () =>
    (await admin.get('/organisation/history')).items;

  /** Stores a number that release 1.0.0 accepted. */
  async function storeInvalidAccount() {
    const {organisations} = server.parts.store;
    const organisation = await organisations.find(admin.member.orgId);
    await organisations.update({...organisation, bankAccountNumber: 'abcdefg'});
  }

  it('record who changed what', async () => {
    await updateOrganisation({upiId: 'other@examplebank', termsDays: 15});

    assertFields((await listHistory())[0], {
      action: 'payment_details_changed',
      memberName: 'Asha Rao',
      details: {
        changes: [
          {field: 'upiId', from: 'studio@examplebank', to: 'other@examplebank'},
        ],
      },
    });
  });

  it('record nothing when they are saved unchanged', async () => {
    await updateOrganisation({upiId: 'studio@examplebank', termsDays: 15});

    assert.deepEqual(await listHistory(), []);
  });

  it('mail a change to every admin, its author included', async () => {
    const colleague = await addMember(server, admin, 'admin');

    await updateOrganisation({
      upiId: null,
      bankAccountNumber: '50200012345678',
    });

    for (const {email} of [admin, colleague]) {
      const {text} = await waitUntil(() =>
        _.find(server.mailbox.messages, {to: email, subject: SUBJECT}),
      );
      assert.match(text, /^Asha Rao changed/);
      assert.match(
        text,
        /UPI ID: studio@examplebank → none\nAccount number: none → 50200012345678/,
      );
    }
  });

  it('refuse an account number without digits', () =>
    assertFieldError(
      updateOrganisation({bankAccountNumber: 'abcdefg'}),
      'bankAccountNumber',
    ));

  it('accept a virtual account number that starts with letters', async () => {
    const changes = {bankAccountNumber: 'STUDIO004512'};

    assertFields(await updateOrganisation(changes), changes);
  });

  it('leave other settings editable while an invalid number is stored', async () => {
    await storeInvalidAccount();
    const changes = {termsDays: 15, bankAccountNumber: 'abcdefg'};

    assertFields(await updateOrganisation(changes), changes);
  });

  it('refuse to replace a stored invalid number with another', async () => {
    await storeInvalidAccount();

    await assertFieldError(
      updateOrganisation({bankAccountNumber: 'hijklmn'}),
      'bankAccountNumber',
    );
  });
});
