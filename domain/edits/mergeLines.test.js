import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {mergeEdits} from './merge.js';

const buildLine = (description, fields) => ({
  description,
  qty: '1',
  unitPrice: '100.00',
  ...fields,
});
const [design, build, hosting, support] = [
  'Design',
  'Build',
  'Hosting',
  'Support',
].map(name => buildLine(name));

/** Returns the merged lines with every conflict given to `side`, and the number of conflicts. */
function mergeLines(linesBySide, side) {
  const sides = _.mapValues(linesBySide, lines => ({lines}));
  const conflicts = _.filter(mergeEdits(sides).changes, 'isConflict');
  const choices = _.mapValues(_.keyBy(conflicts, 'key'), () => side);
  return {
    lines: mergeEdits(sides, choices).value.lines,
    conflictCount: conflicts.length,
  };
}

const reworded = {...design, description: 'Logo design'};
const doubled = {...design, qty: '2'};

// Each case edits [design, build].
const MERGED_CASES = {
  'my rewording and their new line': {
    mine: [reworded, build],
    theirs: [design, build, hosting],
    expected: [reworded, build, hosting],
  },
  'a new line from each side': {
    mine: [design, build, support],
    theirs: [hosting, design, build],
    expected: [hosting, design, build, support],
  },
  'my rewording and their quantity on one line': {
    mine: [reworded, build],
    theirs: [doubled, build],
    expected: [{...reworded, qty: '2'}, build],
  },
  'my edit and their removal of another line': {
    mine: [doubled, build],
    theirs: [design],
    expected: [doubled],
  },
  'my edit of a line that they moved': {
    mine: [doubled, build],
    theirs: [build, design],
    expected: [build, doubled],
  },
  'my move and their new line': {
    mine: [build, design],
    theirs: [design, hosting, build],
    expected: [build, design, hosting],
  },
  'the same new line on both sides': {
    mine: [design, build, hosting],
    theirs: [design, build, hosting],
    expected: [design, build, hosting],
  },
};

for (const [name, {expected, ...edits}] of Object.entries(MERGED_CASES)) {
  test(`merges ${name}`, () => {
    assert.deepEqual(mergeLines({base: [design, build], ...edits}), {
      lines: expected,
      conflictCount: 0,
    });
  });
}

const CONFLICT_CASES = {
  'two quantities of one line': {
    mine: [doubled, build],
    theirs: [{...design, qty: '3'}, build],
  },
  'my edit of a line that they removed': {
    mine: [doubled, build],
    theirs: [build],
  },
  'their edit of a line that I removed': {
    mine: [build],
    theirs: [doubled, build],
  },
  'their quantity of a line that I replaced': {
    mine: [{...hosting, unitPrice: '5.00'}, build],
    theirs: [doubled, build],
  },
  'one new line at two quantities': {
    mine: [design, build, hosting],
    theirs: [design, build, {...hosting, qty: '2'}],
  },
};

for (const [name, edits] of Object.entries(CONFLICT_CASES)) {
  for (const side of ['mine', 'theirs']) {
    test(`asks about ${name}, and can keep ${side}`, () => {
      assert.deepEqual(mergeLines({base: [design, build], ...edits}, side), {
        lines: edits[side],
        conflictCount: 1,
      });
    });
  }
}

test('asks when both sides moved lines', () => {
  const theirs = [hosting, design, build];

  assert.deepEqual(
    mergeLines(
      {base: [design, build, hosting], mine: [build, design, hosting], theirs},
      'theirs',
    ),
    {lines: theirs, conflictCount: 1},
  );
});

test('keeps my price when their quantity is chosen over mine', () => {
  const {lines} = mergeLines(
    {
      base: [design],
      mine: [{...doubled, unitPrice: '5.00'}],
      theirs: [{...design, qty: '3'}],
    },
    'theirs',
  );

  assert.deepEqual(lines, [{...design, qty: '3', unitPrice: '5.00'}]);
});

test('follows a time line that was both moved and reworded', () => {
  const timeLine = buildLine('Hours', {timeLineId: 'first'});

  const {lines} = mergeLines({
    base: [timeLine, build],
    mine: [build, {...timeLine, description: 'January'}],
    theirs: [{...timeLine, unitPrice: '5.00'}, build],
  });

  assert.deepEqual(lines, [
    build,
    {...timeLine, description: 'January', unitPrice: '5.00'},
  ]);
});

// Few values, so that equal and nearly equal lines are common.
const linesArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom('A', 'B', 'C', 'D'), fc.constantFrom('1', '2'))
    .map(([description, qty]) => buildLine(description, {qty})),
  {maxLength: 6},
);

for (const editedSides of [['mine'], ['theirs'], ['mine', 'theirs']]) {
  test(`any one edit in ${editedSides.join(' and ')} is the result`, () => {
    fc.assert(
      fc.property(linesArbitrary, linesArbitrary, (base, lines) => {
        const edits = _.zipObject(editedSides, [lines, lines]);
        assert.deepEqual(
          mergeLines({base, mine: base, theirs: base, ...edits}),
          {lines, conflictCount: 0},
        );
      }),
      {seed: 1, numRuns: 1000},
    );
  });
}
