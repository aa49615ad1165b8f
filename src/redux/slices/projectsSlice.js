import {createResource} from '../cache/resource';

export const projects = createResource({name: 'projects'});
