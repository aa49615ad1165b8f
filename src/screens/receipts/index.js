import Wallet from 'lucide-react-native/icons/wallet';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ReceiptEditorScreen} from './ReceiptEditorScreen';
import {ReceiptScreen} from './ReceiptScreen';
import {ReceiptsScreen} from './ReceiptsScreen';

export const receiptScreens = [
  {
    name: 'Receipts',
    component: ReceiptsScreen,
    roles: FINANCE_ROLES,
    menu: {labelKey: 'receipts.title', icon: Wallet, group: 'billing'},
  },
  {name: 'Receipt', component: ReceiptScreen, roles: FINANCE_ROLES},
  {name: 'ReceiptEditor', component: ReceiptEditorScreen, roles: FINANCE_ROLES},
];
