import _ from 'lodash';
import {formatDate} from '../../dateFormats.js';
import {formatHours} from '../formats.js';
import {joinSections, keepWithNext, stackBlocks} from '../layout/blocks.js';
import {layoutTable} from '../layout/table.js';
import {layoutText} from '../layout/text.js';
import {CONTENT_WIDTH, TEXT} from '../theme.js';

/** Lays out the billed time entries, starting on a new page. */
export function layoutTimesheet(pdf, {timesheet, buyer}) {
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
  const columns = [
    {title: 'Date', getCell: entry => formatDate(entry.date), total: 'Total'},
    {title: 'Person', maxWidth: 150, getCell: entry => entry.memberName},
    {title: 'Task', minWidth: 150, getCell: entry => entry.taskTitle},
    {
      title: 'Hours',
      align: 'right',
      getCell: entry => formatHours(entry.minutes),
      total: formatHours(_.sumBy(timesheet, 'minutes')),
    },
  ];
  return joinSections([
    [{...keepWithNext(heading), startsPage: true}],
    layoutTable(pdf, {columns, records: timesheet}),
  ]);
}
