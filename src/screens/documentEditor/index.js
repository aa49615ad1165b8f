import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {DocumentEditorScreen} from './DocumentEditorScreen';

export const documentEditorScreens = [
  {
    name: 'DocumentEditor',
    component: DocumentEditorScreen,
    roles: FINANCE_ROLES,
  },
];
