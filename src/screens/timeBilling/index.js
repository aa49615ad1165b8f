import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {BillTimeScreen} from './BillTimeScreen';
import {ProjectRatesScreen} from './ProjectRatesScreen';
import {UnbilledTimeScreen} from './UnbilledTimeScreen';

export const timeBillingScreens = [
  {name: 'UnbilledTime', component: UnbilledTimeScreen, roles: FINANCE_ROLES},
  {name: 'BillTime', component: BillTimeScreen, roles: FINANCE_ROLES},
  {name: 'ProjectRates', component: ProjectRatesScreen, roles: FINANCE_ROLES},
];
