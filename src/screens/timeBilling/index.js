import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {BillTimeScreen} from './BillTimeScreen';
import {ProjectRatesScreen} from './ProjectRatesScreen';

export const timeBillingScreens = [
  {name: 'BillTime', component: BillTimeScreen, roles: FINANCE_ROLES},
  {name: 'ProjectRates', component: ProjectRatesScreen, roles: FINANCE_ROLES},
];
