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
  {
    name: 'Project',
    component: ProjectScreen,
    roles: ALL_ROLES,
    // From iOS 26 a swipe to the right anywhere goes back, but here it advances a card.
    options: {fullScreenGestureEnabled: false},
  },
  {name: 'ProjectEditor', component: ProjectEditorScreen, roles: FINANCE_ROLES},
];
