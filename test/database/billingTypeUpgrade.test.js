import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {signIn} from '../support/accounts.js';
import {startUpgradedServer} from '../support/upgrade.js';

const ZERO_RATES_SQL = `
  UPDATE projects SET hourly_rate = 0, member_rates = '{}';
  UPDATE projects SET member_rates = jsonb_build_object(member_ids[1], '900.00')
  WHERE name = 'Support';`;

it('migrates a rate of 0 to a fixed price, unless a member has a rate', async testContext => {
  const server = await startUpgradedServer('024', ZERO_RATES_SQL);
  testContext.after(() => server.stop());
  const admin = await signIn(server, {email: 'owner2@firm.example'});

  const projects = _.keyBy((await admin.get('/projects')).items, 'name');

  assert.equal(projects['Website redesign'].billingType, 'fixed');
  assert.equal(projects.Support.billingType, 'hourly');
});
