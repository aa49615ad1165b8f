import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {holdLock, waitForBlockedSessions} from '../support/locks.js';
import {createStagedQuote} from '../support/quotes.js';
import {describePostgres} from '../support/suites.js';

describePostgres('simultaneous writes to the stages of a contract', server => {
  let admin, quote, advance, design, remainder;

  // A later stage gets a lower id, so that the remainder's draft is the first in id order.
  const createStageDraft = stageIndex =>
    admin.post(`/quotes/${quote.id}/convert`, {
      id: `${9 - stageIndex}${randomUUID().slice(1)}`,
      to: 'invoice',
      stageIndex,
    });

  const updatePrice = ({id, lines}, unitPrice) =>
    admin.send('PATCH', `/documents/${id}`, {
      lines: [{...lines[0], unitPrice}],
    });

  /** Starts each request once the previous one waits, behind a lock on `document`. Returns their statuses. */
  async function sendBehindLock(document, requests) {
    const releaseLock = await holdLock(
      server,
      'SELECT FROM documents WHERE id = $1 FOR NO KEY UPDATE',
      [document.id],
    );
    const responses = [];
    try {
      for (const sendRequest of requests) {
        responses.push(sendRequest());
        await waitForBlockedSessions(server, responses.length);
      }
    } finally {
      await releaseLock();
    }
    return _.map(await Promise.all(responses), 'status');
  }

  before(async () => {
    admin = await createAdmin(server);
  });

  beforeEach(async () => {
    quote = await createStagedQuote(admin);
    advance = await createStageDraft(0);
    design = await createStageDraft(1);
    remainder = await createStageDraft(2);
  });

  it('saves two drafts that each take the remainder of the other', async () => {
    await admin.delete(`/documents/${design.id}`);
    const secondRemainder = await createStageDraft(1);
    // Stops both saves at their first write, after their first lock.
    const releaseLock = await holdLock(server, 'LOCK documents IN SHARE MODE');

    const responses = [
      updatePrice(remainder, 10000),
      updatePrice(secondRemainder, 20000),
    ];
    await waitForBlockedSessions(server, 2).finally(releaseLock);

    assert.deepEqual(_.map(await Promise.all(responses), 'status'), [200, 200]);
  });

  it('saves a stage while its proposal gets a PO number', async () => {
    const statuses = await sendBehindLock(advance, [
      () => updatePrice(advance, 10000),
      () => admin.send('PATCH', `/documents/${quote.id}`, {poNumber: 'PO-7'}),
    ]);

    assert.deepEqual(statuses, [200, 200]);
  });

  it('saves a stage while its client moves to another state', async () => {
    const statuses = await sendBehindLock(advance, [
      () => updatePrice(advance, 10000),
      () =>
        admin.send('PATCH', `/clients/${quote.clientId}`, {stateCode: '27'}),
    ]);

    assert.deepEqual(statuses, [200, 200]);
  });

  it('bills a stage again while its draft is being deleted', async () => {
    const statuses = await sendBehindLock(advance, [
      () => admin.send('DELETE', `/documents/${advance.id}`),
      () =>
        admin.send('POST', `/quotes/${quote.id}/convert`, {
          to: 'invoice',
          stageIndex: 0,
        }),
    ]);

    assert.deepEqual(statuses, [204, 200]);
  });

  it('saves a stage while the remainder is being issued', async () => {
    const statuses = await sendBehindLock(remainder, [
      () => admin.send('POST', `/invoices/${remainder.id}/issue`),
      () => updatePrice(advance, 10000),
    ]);

    assert.deepEqual(statuses, [200, 200]);
  });

  it('gives the remainder what two simultaneous edits leave', async () => {
    await sendBehindLock(remainder, [
      () => updatePrice(advance, 10000),
      () => updatePrice(design, 20000),
    ]);

    const {subtotal} = await admin.get(`/documents/${remainder.id}`);
    assert.equal(subtotal, '70000.01');
  });

  it('updates the remainder that a simultaneous revision drafts', async () => {
    await admin.post(`/invoices/${remainder.id}/issue`);
    const id = randomUUID();

    await sendBehindLock(remainder, [
      () => admin.send('POST', `/invoices/${remainder.id}/revise`, {id}),
      () => updatePrice(advance, 10000),
    ]);

    assert.equal((await admin.get(`/documents/${id}`)).subtotal, '50000.01');
  });
});
