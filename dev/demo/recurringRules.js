import {getMonthRange} from '@kaambahi/domain/calendar';
import {buildLines} from './catalogues.js';

// Client, quantities by item, settings.
const RULES = [
  ['filterCoffee', {brochure: 500}, {frequency: 'quarterly', active: false}],
  ['marina', {hosting: 3}, {frequency: 'quarterly', remainingCount: 4}],
  [
    'kaveri',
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
  for (const [clientKey, quantities, settings] of RULES) {
    const {id} = await manager.callRoute('post /documents', {
      type: 'invoice',
      clientId: clients[clientKey].id,
      date: today,
      lines: buildLines(items, quantities),
    });
    await manager.callRoute('post /recurring-rules', {
      ...settings,
      templateDocId: id,
      startDate: getMonthRange(today, 1).from,
    });
    await manager.callRoute('delete /documents/:id', {id});
  }
}
