import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {countOutcomes} from '../support/outcomes.js';
import {describePostgres} from '../support/suites.js';
import {
  createTimeTeam,
  getWeekPath,
  listMinutes,
  logTime,
  readWeekStatus,
  startTimer,
  stopTimer,
  submitWeek,
  toIndiaInstant,
} from '../support/time.js';
import {createProject} from '../support/work.js';

describePostgres('simultaneous time requests', server => {
  let admin, manager, member, project;

  beforeEach(async () => {
    ({admin, manager, member, project} = await createTimeTeam(server));
  });

  it('accepts exactly 14 of 20 entries of 100 minutes', async () => {
    const outcomes = await countOutcomes(
      _.times(20, () => logTime(member, project, {minutes: 100})),
    );

    assert.deepEqual(outcomes, {ok: 14, day_limit_exceeded: 6});
  });

  it('changes nothing in a week after its submission', async () => {
    const entries = await Promise.all(
      _.times(20, () => logTime(member, project, {minutes: 10})),
    );
    const sendWrites = ({id}) => [
      logTime(member, project, {minutes: 1}),
      member.patch(`/time-entries/${id}`, {minutes: 30}),
    ];

    const earlierWrites = countOutcomes(
      entries.slice(0, 10).flatMap(sendWrites),
    );
    const submission = submitWeek(member);
    const laterWrites = countOutcomes(entries.slice(10).flatMap(sendWrites));
    const [week] = await Promise.all([submission, earlierWrites, laterWrites]);

    assert.equal(_.sum(await listMinutes(member)), week.minutes);
  });

  it('leaves only the latest of 10 timers running', async () => {
    const timers = await Promise.all(
      _.times(10, minute =>
        startTimer(member, project, toIndiaInstant(`09:0${minute}`)),
      ),
    );
    const {items} = await member.get('/time-entries?running=true');

    assert.deepEqual(_.map(items, 'id'), [_.last(timers).id]);
  });

  it('counts 10 stops of one timer once', async () => {
    const timer = await startTimer(
      member,
      project,
      toIndiaInstant('23:00', '2027-01-06'),
    );
    await Promise.all(
      _.times(10, () => stopTimer(member, timer, toIndiaInstant('02:00'))),
    );

    assert.deepEqual(await listMinutes(member), [120, 60]);
  });

  it('keeps the sign-offs of two managers', async () => {
    const otherManager = await addMember(server, admin, 'manager');
    await logTime(member, project);
    await logTime(
      member,
      await createProject(otherManager, {memberIds: [member.member.id]}),
    );
    await submitWeek(member);
    await Promise.all(
      [manager, otherManager].map(api =>
        api.post(`${getWeekPath(member)}/approve`),
      ),
    );

    assert.equal(await readWeekStatus(member), 'approved');
  });
});
