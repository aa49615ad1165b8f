import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {runDailyJob} from '../../server/jobs/daily.js';
import {createAdmin} from '../support/accounts.js';
import {runSql} from '../support/database.js';
import {
  convertQuote,
  createAcceptedQuote,
  createSentQuote,
} from '../support/quotes.js';
import {signInOn} from '../support/recurring.js';
import {describePostgres} from '../support/suites.js';

describePostgres('quote locks and triggers', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  for (const to of ['invoice', 'project']) {
    it(`makes one ${to} from ten simultaneous conversions`, async () => {
      const quote = await createAcceptedQuote(admin);

      const records = await Promise.all(
        _.times(10, () => convertQuote(admin, quote, to)),
      );

      assert.equal(_.uniqBy(records, 'id').length, 1);
    });
  }

  it('takes one of two simultaneous answers', async () => {
    const {id} = await createSentQuote(admin);

    const responses = await Promise.all(
      ['accept', 'decline'].map(answer =>
        admin.send('POST', `/quotes/${id}/${answer}`),
      ),
    );

    assert.deepEqual(_.map(responses, 'status').sort(), [200, 409]);
  });

  it('records one expiry when two daily jobs start together', async () => {
    const {id} = await createSentQuote(admin);
    admin = await signInOn(server, admin, '2027-02-01');

    await Promise.all([runDailyJob(server.parts), runDailyJob(server.parts)]);

    const {items} = await admin.get(`/documents/${id}/history`);
    assert.deepEqual(_.map(items, 'action'), ['created', 'sent', 'expired']);
  });

  for (const assignment of [
    "valid_until = '2028-01-01'",
    "intro_html = 'Changed'",
    'source_quote_id = id',
    'recurring_id = id',
  ]) {
    it(`rejects SET ${assignment} on a numbered document`, async () => {
      const {id} = await createSentQuote(admin);

      await assert.rejects(
        runSql(server, `UPDATE documents SET ${assignment} WHERE id = $1`, [
          id,
        ]),
        {message: /is immutable/},
      );
    });
  }
});
