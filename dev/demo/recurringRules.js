import {getMonthRange} from '@kaambahi/domain/calendar';
import {buildLines} from './catalogues.js';

// Client, months until the start, quantities by item, settings.
const RULES = [
  ['filterCoffee', 1, {brochure: 500}, {frequency: 'quarterly', active: false}],
  ['marina', 0, {hosting: 3}, {frequency: 'quarterly', remainingCount: 4}],
  [
    'kaveri',
    1,
    {hosting: 1, development: 10},
    {frequency: 'monthly', autoIssue: true},
  ],
];

export async function seedRecurringRules({
  team: {manager},
  clients,
  items,
  today,
}) {
  for (const [clientKey, monthOffset, quantities, settings] of RULES) {
    const {id} = await manager.callRoute('post /documents', {
      type: 'invoice',
      clientId: clients[clientKey].id,
      date: today,
      lines: buildLines(items, quantities),
    });
    await manager.callRoute('post /recurring-rules', {
      ...settings,
      templateDocId: id,
      startDate: getMonthRange(today, monthOffset).from,
    });
    await manager.callRoute('delete /documents/:id', {id});
  }
}
