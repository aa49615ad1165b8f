import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import Repeat from 'lucide-react-native/icons/repeat';
import {RecurringLinesScreen} from './RecurringLinesScreen';
import {RecurringRuleScreen} from './RecurringRuleScreen';
import {RecurringRulesScreen} from './RecurringRulesScreen';
import {RecurringSetupScreen} from './RecurringSetupScreen';

export const recurringScreens = [
  {
    name: 'RecurringRules',
    component: RecurringRulesScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'recurring.title', icon: Repeat, group: 'billing'},
  },
  {name: 'RecurringRule', component: RecurringRuleScreen, roles: FINANCE_ROLES},
  {
    name: 'RecurringSetup',
    component: RecurringSetupScreen,
    roles: FINANCE_ROLES,
  },
  {
    name: 'RecurringLines',
    component: RecurringLinesScreen,
    roles: FINANCE_ROLES,
  },
];
