import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import Settings from 'lucide-react-native/icons/settings';
import {BankSettingsScreen} from './BankSettingsScreen';
import {BrandSettingsScreen} from './BrandSettingsScreen';
import {CompanySettingsScreen} from './CompanySettingsScreen';
import {ExportSettingsScreen} from './ExportSettingsScreen';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {NumberingScreen} from './NumberingScreen';
import {SettingsScreen} from './SettingsScreen';
import {TaxRatesScreen} from './TaxRatesScreen';
import {TermsSettingsScreen} from './TermsSettingsScreen';

export const settingsScreens = [
  {
    name: 'Settings',
    component: SettingsScreen,
    roles: ALL_ROLES,
    menu: {labelKey: 'settings.title', icon: Settings, group: 'company'},
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    roles: ALL_ROLES,
  },
  {
    name: 'CompanySettings',
    component: CompanySettingsScreen,
    roles: ADMIN_ROLES,
  },
  {name: 'BankSettings', component: BankSettingsScreen, roles: ADMIN_ROLES},
  {name: 'BrandSettings', component: BrandSettingsScreen, roles: ADMIN_ROLES},
  {name: 'TermsSettings', component: TermsSettingsScreen, roles: ADMIN_ROLES},
  {name: 'Numbering', component: NumberingScreen, roles: ADMIN_ROLES},
  {name: 'ExportSettings', component: ExportSettingsScreen, roles: ADMIN_ROLES},
  {name: 'TaxRates', component: TaxRatesScreen, roles: ADMIN_ROLES},
];
