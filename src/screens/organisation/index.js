import {SetupScreen} from './SetupScreen';

export const setupScreens = [{name: 'Setup', component: SetupScreen}];
