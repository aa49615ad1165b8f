import {RequestCodeScreen} from './RequestCodeScreen';
import {SetPasswordScreen} from './SetPasswordScreen';
import {SignInScreen} from './SignInScreen';

export const authScreens = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'RequestCode', component: RequestCodeScreen},
  {name: 'SetPassword', component: SetPasswordScreen},
];
