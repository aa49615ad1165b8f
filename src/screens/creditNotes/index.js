import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {CreditNoteScreen} from './CreditNoteScreen';
import {CreditNotesScreen} from './CreditNotesScreen';
import {NewCreditNoteScreen} from './NewCreditNoteScreen';

export const creditNoteScreens = [
  {name: 'CreditNotes', component: CreditNotesScreen, roles: FINANCE_ROLES},
  {name: 'CreditNote', component: CreditNoteScreen, roles: FINANCE_ROLES},
  {name: 'NewCreditNote', component: NewCreditNoteScreen, roles: FINANCE_ROLES},
];
