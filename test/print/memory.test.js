import assert from 'node:assert/strict';
import {test} from 'node:test';
import _ from 'lodash';
import pino from 'pino';
import {createWorkerPool} from '../../server/workers/pool.js';
import {buildDocument, buildLine} from './fixtures.js';

const toHindiWord = number =>
  String(number).replace(/\d/g, digit => 'कखगघचछजझटठ'[digit]);

test('15,000 distinct Hindi words print within a 64 MB heap', async () => {
  const pool = createWorkerPool(
    {
      moduleUrl: new URL('../../server/workers/pdfTasks.js', import.meta.url)
        .href,
      maxWaitingCount: 1,
      timeoutSeconds: 300,
      heapMb: 64,
      idleSeconds: 0,
    },
    pino({level: 'error'}),
  );
  const lines = _.chunk(_.times(15_000, toHindiWord), 100).map(words =>
    buildLine({description: words.join(' ')}),
  );

  const {bytes} = await pool.runTask('renderDocument', {
    contentJson: JSON.stringify({document: buildDocument({lines})}),
    logo: null,
  });

  assert.match(Buffer.from(bytes).toString(), /^%PDF-/);
});
