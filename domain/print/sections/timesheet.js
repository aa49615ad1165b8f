import _ from 'lodash';
import {formatDate} from '../../dateFormats.js';
import {sumMinutes} from '../../time/entries.js';
import {formatHours} from '../formats.js';
import {joinSections, keepWithNext, stackBlocks} from '../layout/blocks.js';
import {layoutTable} from '../layout/table.js';
import {layoutText} from '../layout/text.js';
import {CONTENT_WIDTH, TEXT} from '../theme.js';
import {getTimeLayout} from '../timeLayout.js';

function layoutPersonTotals(pdf, timesheet) {
  const groups = Object.values(_.groupBy(timesheet, 'memberId'));
  if (groups.length === 1) {
    return [];
  }
  return layoutTable(pdf, {
    variant: 'secondary',
    records: groups,
    columns: [
      {
        title: 'Total by person',
        getCell: ([entry]) => entry.memberName,
        minWidth: 150,
      },
      {
        title: 'Time',
        align: 'right',
        getCell: entries => formatHours(sumMinutes(entries)),
      },
    ],
  });
}

/** Lays out the billed time entries, starting on a new page. */
export function layoutTimesheet(pdf, document) {
  const {timesheet, buyer} = document;
  if (_.isEmpty(timesheet)) {
    return [];
  }
  const heading = stackBlocks([
    ...layoutText(pdf, 'Timesheet', CONTENT_WIDTH, TEXT.title),
    ...layoutText(
      pdf,
      `Hours billed to ${buyer.name}`,
      CONTENT_WIDTH,
      TEXT.secondary,
    ),
  ]);
  const timeLayout = getTimeLayout(document);
  const columns = [
    {title: 'Date', getCell: entry => formatDate(entry.date), total: 'Total'},
    {title: 'Person', maxWidth: 150, getCell: entry => entry.memberName},
    {title: 'Task', minWidth: 150, getCell: entry => entry.taskTitle},
    {
      title: timeLayout.columnTitle,
      align: 'right',
      getCell: entry => timeLayout.formatHours(entry.minutes),
      total: timeLayout.formatHours(sumMinutes(timesheet)),
    },
  ];
  return joinSections([
    [{...keepWithNext(heading), startsPage: true}],
    layoutTable(pdf, {columns, records: timesheet}),
    timeLayout.hasPersonTotals ? layoutPersonTotals(pdf, timesheet) : [],
  ]);
}
