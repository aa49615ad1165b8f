import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {
  confirmLine,
  createFeeInvoices,
  importDeposit,
} from '../support/bank.js';
import {createClient} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

const buildUpiDeposit = (utr, upiId) => ({
  narration: `UPI/${utr}/Website work/${upiId}/Kotak Mahindra /AXI01`,
});

const buildSbiDeposit = payer => ({
  narration: 'BY TRANSFER-INB Payment towards Invoice/Bill--',
  reference: `TRANSFER FROM ${payer} /`,
});

describeApi('payers of deposits', server => {
  let admin;
  let kaveri;

  beforeEach(async () => {
    admin = await createAdmin(server);
    kaveri = await createClient(admin);
    await createFeeInvoices(admin, kaveri, [2000, 3000]);
  });

  /** Like Kaveri Organics, the new client owes ₹3,540. */
  async function createDebtor(name) {
    const client = await createClient(admin, {name});
    await createFeeInvoices(admin, client, [3000]);
    return client;
  }

  const confirmForKaveri = async deposit =>
    confirmLine(admin, await importDeposit(admin, deposit));

  const getFirstSuggestion = async deposit =>
    (await importDeposit(admin, {...deposit, amount: '3540'})).suggestions[0];

  it('recognises a UPI ID that was confirmed before', async () => {
    await confirmForKaveri(buildUpiDeposit('700600000001', 'asha7@okaxis'));

    const suggestion = await getFirstSuggestion(
      buildUpiDeposit('700600000002', 'asha7@okaxis'),
    );

    assertFields(suggestion, {clientId: kaveri.id, isCertain: true});
  });

  it('only guesses for another UPI ID with the same bank and remark', async () => {
    await confirmForKaveri(buildUpiDeposit('700600000001', 'asha7@okaxis'));

    const suggestion = await getFirstSuggestion(
      buildUpiDeposit('700600000002', 'vikram9@oksbi'),
    );

    assert.equal(suggestion.isCertain, false);
  });

  it('is certain of another spelling once it was confirmed', async () => {
    await confirmForKaveri({narration: 'NEFT/N1/CAVERI ORGANICS/AXIS BANK'});

    const suggestion = await getFirstSuggestion({
      narration: 'NEFT/N2/CAVERI ORGANICS/AXIS BANK',
    });

    assertFields(suggestion, {clientId: kaveri.id, isCertain: true});
  });

  it('recognises another person’s name that was confirmed before', async () => {
    await confirmForKaveri({narration: 'NEFT/N1/ASHA RAO/AXIS BANK'});

    const suggestion = await getFirstSuggestion({
      narration: 'NEFT/N2/ASHA RAO/AXIS BANK',
    });

    assertFields(suggestion, {clientId: kaveri.id, isCertain: true});
  });

  for (const shape of [
    'NEFT-UTR-Logo design',
    'MMT/IMPS/UTR/Logo design/HDFC0000240',
  ]) {
    it(`only guesses for text that may be a remark in ${shape}`, async () => {
      await createDebtor('Deccan Motors');
      await confirmForKaveri({narration: shape.replace('UTR', '700600000001')});

      const suggestion = await getFirstSuggestion({
        narration: shape.replace('UTR', '700600000002'),
      });

      assertFields(suggestion, {clientId: kaveri.id, isCertain: false});
    });
  }

  it('recognises an account number that was confirmed before', async () => {
    await confirmForKaveri(buildSbiDeposit('30187654321 ASHA RAO'));

    const suggestion = await getFirstSuggestion(
      buildSbiDeposit('30187654321 ASHA RAO'),
    );

    assertFields(suggestion, {
      kind: 'full',
      clientId: kaveri.id,
      isCertain: true,
    });
  });

  it('confirms a second deposit from one account', async () => {
    const deposit = buildSbiDeposit('30187654321 KAVERI ORGANICS');
    await confirmForKaveri(deposit);

    const line = await confirmForKaveri({...deposit, amount: '3540'});

    assert.equal(line.status, 'confirmed');
  });

  it('reads the name in the reference, not the stock phrase in the narration', async () => {
    const deccan = await createDebtor('Deccan Motors');
    await confirmForKaveri(buildSbiDeposit('30187654321 KAVERI ORGANICS'));

    const suggestion = await getFirstSuggestion(
      buildSbiDeposit('30112345678 DECCAN MOTORS'),
    );

    assertFields(suggestion, {clientId: deccan.id, isCertain: true});
  });

  it('only guesses for a remembered name that is cut short of telling two clients apart', async () => {
    await createClient(admin, {name: 'Kaveri Motors'});
    await confirmForKaveri({narration: 'NEFT/N1/KAVERI/AXIS BANK'});

    const suggestion = await getFirstSuggestion({
      narration: 'NEFT/N2/KAVERI/AXIS BANK',
    });

    assert.equal(suggestion.isCertain, false);
  });

  it('does not take the payer’s bank for a client of that name', async () => {
    await createDebtor('Kotak Mahindra Bank');

    const suggestion = await getFirstSuggestion(
      buildUpiDeposit('700600000002', 'vikram9@oksbi'),
    );

    assert.equal(suggestion.isCertain, false);
  });

  it('recognises a client that is a bank in the name field', async () => {
    const bank = await createDebtor('Kotak Mahindra Bank');

    const suggestion = await getFirstSuggestion({
      narration: 'NEFT/N1/KOTAK MAHINDRA BANK/',
    });

    assertFields(suggestion, {clientId: bank.id, isCertain: true});
  });
});
