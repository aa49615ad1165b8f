import {createResource} from '../cache/resource';

export const paymentReports = createResource({name: 'paymentReports'});
