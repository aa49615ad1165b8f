import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {ReceiptEditorScreen} from './ReceiptEditorScreen';
import {ReceiptScreen} from './ReceiptScreen';
import {ReceiptsScreen} from './ReceiptsScreen';

export const receiptScreens = [
  {name: 'Receipts', component: ReceiptsScreen, roles: FINANCE_ROLES},
  {name: 'Receipt', component: ReceiptScreen, roles: FINANCE_ROLES},
  {name: 'ReceiptEditor', component: ReceiptEditorScreen, roles: FINANCE_ROLES},
];
