import {createResource} from '../cache/resource';

export const bankLines = createResource({name: 'bankLines'});
