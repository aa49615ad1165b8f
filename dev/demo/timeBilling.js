import {addDays} from '@kaambahi/domain/calendar';
import {addWeeks, getWeekStart} from '@kaambahi/domain/time/weeks';

/** Bills the older weeks of two projects, and leaves the later ones ready to bill. */
export async function seedTimeBilling({team, projects, today}) {
  const {manager} = team;
  const options = {
    to: addDays(addWeeks(getWeekStart(today), -3), -1),
    hsnSac: '998314',
    timesheet: true,
  };
  await manager.callRoute('patch /projects/:id', {
    id: projects.driverApp.id,
    memberRates: {[manager.id]: 3200},
  });
  const {id} = await manager.callRoute('post /projects/:id/invoice', {
    ...options,
    projectId: projects.driverApp.id,
    groupBy: 'person',
  });
  await manager.callRoute('post /invoices/:id/issue', {id});
  await manager.callRoute('post /projects/:id/invoice', {
    ...options,
    projectId: projects.website.id,
  });
}
