import {createResource} from '../cache/resource';

export const comments = createResource({name: 'comments'});
