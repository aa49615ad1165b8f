import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import FileMinus from 'lucide-react-native/icons/file-minus';
import {CreditNoteScreen} from './CreditNoteScreen';
import {CreditNotesScreen} from './CreditNotesScreen';
import {NewCreditNoteScreen} from './NewCreditNoteScreen';

export const creditNoteScreens = [
  {
    name: 'CreditNotes',
    component: CreditNotesScreen,
    roles: FINANCE_ROLES,
    menu: {
      labelKey: 'documents.types.credit_note.title',
      icon: FileMinus,
      group: 'billing',
    },
  },
  {name: 'CreditNote', component: CreditNoteScreen, roles: FINANCE_ROLES},
  {name: 'NewCreditNote', component: NewCreditNoteScreen, roles: FINANCE_ROLES},
];
