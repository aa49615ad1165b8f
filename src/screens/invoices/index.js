import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {InvoiceScreen} from './InvoiceScreen';
import {InvoicesScreen} from './InvoicesScreen';

export const invoiceScreens = [
  {
    name: 'Invoices',
    component: InvoicesScreen,
    roles: FINANCE_ROLES,
    menu: {
      labelKey: 'documents.types.invoice.title',
      icon: ReceiptIndianRupee,
      group: 'billing',
    },
  },
  {name: 'Invoice', component: InvoiceScreen, roles: FINANCE_ROLES},
];
