import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import {DocumentEditorScreen} from './DocumentEditorScreen';
import {DocumentPreviewScreen} from './DocumentPreviewScreen';
import {InvoiceScreen} from './InvoiceScreen';
import {InvoicesScreen} from './InvoicesScreen';

export const documentScreens = [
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
  {
    name: 'DocumentEditor',
    component: DocumentEditorScreen,
    roles: FINANCE_ROLES,
  },
  {
    name: 'DocumentPreview',
    component: DocumentPreviewScreen,
    roles: FINANCE_ROLES,
  },
];
