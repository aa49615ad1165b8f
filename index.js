// Must stay first: later imports read these globals as they load.
import './src/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {device} from './src/native/device';

const PhoneApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
