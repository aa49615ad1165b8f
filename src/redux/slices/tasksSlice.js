import {createResource} from '../cache/resource';

export const tasks = createResource({name: 'tasks'});
