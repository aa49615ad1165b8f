import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {buildLine, createInvoice, recordPayment} from '../support/billing.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {createSentQuote} from '../support/quotes.js';
import {describeApi} from '../support/suites.js';

const search = async (api, q, query = {}) =>
  (await api.get(`/search?${new URLSearchParams({q, ...query})}`)).items;

const searchIds = async (api, q) => _.map(await search(api, q), 'id');

describeApi('GET /search', server => {
  let admin, member, client, project, task, invoice, quote, receiptId;

  before(async () => {
    const team = await createProjectTeam(server, {hourlyRate: 2000});
    ({admin, member, client, project} = team);
    task = await team.addTask({title: 'Call Kaveri'});
    await team.addTask({title: 'Call the printer'});
    invoice = await createInvoice(admin, {
      clientId: client.id,
      lines: [buildLine({qty: 1, unitPrice: 41000})],
    });
    quote = await createSentQuote(admin, {clientId: client.id});
    ({receiptId} = await recordPayment(admin, invoice, {
      amount: '20000.50',
      reference: 'HDFCN27007123',
    }));
  });

  it('finds every kind of record by name', async () => {
    const items = await search(admin, 'kaveri');

    assert.deepEqual(
      items.map(({kind, id, title}) => [kind, id, title]),
      [
        ['client', client.id, 'Kaveri Organics'],
        ['project', project.id, 'Website redesign'],
        ['task', task.id, 'Call Kaveri'],
        ['invoice', invoice.id, `${invoice.number} · Kaveri Organics`],
        ['quote', quote.id, `${quote.number} · Kaveri Organics`],
        ['receipt', receiptId, 'HDFCN27007123 · Kaveri Organics'],
      ],
    );
  });

  it('matches words in any order', async () => {
    assert.deepEqual(await searchIds(admin, 'organics  kaveri'), [
      client.id,
      project.id,
      invoice.id,
      quote.id,
      receiptId,
    ]);
  });

  it('matches words that are apart in a title', async () => {
    assert.deepEqual(_.map(await search(member, 'printer call'), 'title'), [
      'Call the printer',
    ]);
  });

  it('matches words in a project and its client', async () => {
    assert.deepEqual(await searchIds(member, 'kaveri website'), [project.id]);
  });

  it('matches words in a receipt, its client and its invoice', async () => {
    assert.deepEqual(await searchIds(admin, `kaveri hdfcn ${invoice.number}`), [
      receiptId,
    ]);
  });

  it('matches words in an invoice number and its client', async () => {
    assert.deepEqual(await searchIds(admin, `${invoice.number} kaveri`), [
      invoice.id,
      receiptId,
    ]);
  });

  it('requires every word', async () => {
    assert.deepEqual(
      await searchIds(admin, `kaveri hdfcn ${invoice.number} lotus`),
      [],
    );
  });

  it('finds an invoice and its receipt by the invoice number', async () => {
    assert.deepEqual(await searchIds(admin, invoice.number.toLowerCase()), [
      invoice.id,
      receiptId,
    ]);
  });

  it('finds a receipt by a reference pasted with invisible characters', async () => {
    assert.deepEqual(await searchIds(admin, '\u202A27007123\u202C '), [
      receiptId,
    ]);
  });

  it('finds an invoice by its total', async () => {
    assert.deepEqual(await searchIds(admin, '₹48,380'), [invoice.id]);
  });

  it('finds an invoice by its balance', async () => {
    assert.deepEqual(await searchIds(admin, '28379.5'), [invoice.id]);
  });

  it('finds a receipt by its amount', async () => {
    assert.deepEqual(await searchIds(admin, 'Rs 20,000.50'), [receiptId]);
  });

  it('treats a LIKE wildcard as text', async () => {
    assert.deepEqual(await searchIds(admin, '%'), []);
  });

  it('applies limit to each kind', async () => {
    const items = await search(admin, 'a', {limit: 1});

    assert.deepEqual(_.map(items, 'kind'), [
      'client',
      'project',
      'task',
      'invoice',
      'quote',
      'receipt',
    ]);
  });

  it('refuses q with no visible character', () =>
    assert.rejects(search(admin, '\u200B'), {status: 422}));

  it('gives a member no document or receipt', async () => {
    assert.deepEqual(await searchIds(member, 'kaveri'), [
      client.id,
      project.id,
      task.id,
    ]);
  });

  it('gives a member no balance or rate', async () => {
    const items = await search(member, 'kaveri');

    assert.doesNotMatch(JSON.stringify(items), /balanceDue|hourlyRate/);
  });

  it('gives a member nothing from the projects of others', async () => {
    const otherMember = await addMember(server, admin, 'member');

    assert.deepEqual(await searchIds(otherMember, 'kaveri'), []);
  });

  it('gives another organisation nothing by amount', async () => {
    assert.deepEqual(await searchIds(await createAdmin(server), '48380'), []);
  });
});
