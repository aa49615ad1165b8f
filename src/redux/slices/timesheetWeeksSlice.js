import {createResource} from '../cache/resource';

export const timesheetWeeks = createResource({name: 'timesheetWeeks'});
