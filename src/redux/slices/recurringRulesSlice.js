import {createResource} from '../cache/resource';

export const recurringRules = createResource({name: 'recurringRules'});
