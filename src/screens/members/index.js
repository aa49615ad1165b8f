import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import {DataDeletionScreen} from './DataDeletionScreen';
import {DeletionRequestsScreen} from './DeletionRequestsScreen';
import {MemberEditorScreen} from './MemberEditorScreen';
import {MemberScreen} from './MemberScreen';
import {MembersScreen} from './MembersScreen';

export const memberScreens = [
  {name: 'Members', component: MembersScreen, roles: ADMIN_ROLES},
  {name: 'Member', component: MemberScreen, roles: ADMIN_ROLES},
  {name: 'MemberEditor', component: MemberEditorScreen, roles: ADMIN_ROLES},
  {name: 'DataDeletion', component: DataDeletionScreen, roles: ALL_ROLES},
  {
    name: 'DeletionRequests',
    component: DeletionRequestsScreen,
    roles: ADMIN_ROLES,
  },
];
