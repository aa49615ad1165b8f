import {ALL_ROLES} from '@kaambahi/domain/roles';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {MyTasksScreen} from './MyTasksScreen';
import {TaskEditorScreen} from './TaskEditorScreen';
import {TaskScreen} from './TaskScreen';

export const taskScreens = [
  {
    name: 'MyTasks',
    component: MyTasksScreen,
    roles: ALL_ROLES,
    menu: {labelKey: 'tasks.mine.title', icon: ListChecks, group: 'work'},
  },
  {name: 'Task', component: TaskScreen, roles: ALL_ROLES},
  {name: 'TaskEditor', component: TaskEditorScreen, roles: ALL_ROLES},
];
