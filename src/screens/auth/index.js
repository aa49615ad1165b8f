import {RequestCodeScreen} from './RequestCodeScreen';
import {SetPasswordScreen} from './SetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {SsoCodeScreen} from './SsoCodeScreen';

export const authScreens = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'RequestCode', component: RequestCodeScreen},
  {name: 'SetPassword', component: SetPasswordScreen},
  {name: 'SsoCode', component: SsoCodeScreen},
];
