import {createResource} from '../cache/resource';

export const timeEntries = createResource({name: 'timeEntries'});
