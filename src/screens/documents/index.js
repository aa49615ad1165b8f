import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {DocumentPreviewScreen} from './DocumentPreviewScreen';

export const documentScreens = [
  {
    name: 'DocumentPreview',
    component: DocumentPreviewScreen,
    roles: FINANCE_ROLES,
  },
];
