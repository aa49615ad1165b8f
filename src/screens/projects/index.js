import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {ProjectEditorScreen} from './ProjectEditorScreen';
import {ProjectScreen} from './ProjectScreen';
import {ProjectsScreen} from './ProjectsScreen';

export const projectScreens = [
  {
    name: 'Projects',
    component: ProjectsScreen,
    roles: ALL_ROLES,
    menu: {labelKey: 'projects.title', icon: FolderKanban, group: 'work'},
  },
  {name: 'Project', component: ProjectScreen, roles: ALL_ROLES},
  {name: 'ProjectEditor', component: ProjectEditorScreen, roles: FINANCE_ROLES},
];
