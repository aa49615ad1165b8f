import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App.js';
import {device} from './device/index.js';
import {ignoreNativeDriverWarning} from './nativeDriverWarning.js';
import {setSwitch} from './switches.js';

ignoreNativeDriverWarning();

// Journeys open this page without the panel that holds the switches.
window.setSwitch = setSwitch;

const PreviewApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
