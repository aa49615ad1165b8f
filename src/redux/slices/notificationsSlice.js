import {createResource} from '../cache/resource';

export const notifications = createResource({name: 'notifications'});
