// @ts-check
import { AppRegistry } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { App } from './App';
import { name as appName } from './app.json';
import { deviceMicrophonePermission } from './services/device/deviceMicrophonePermission';
import {
  createAudioSource,
  createNoteDetector,
  createStorage,
  hideSplashScreen,
  setScreenAwake,
} from './services/device/deviceServices';

/** @type {import('./contexts/AppServices').AppServices} */
const services = {
  audioSource: createAudioSource(),
  noteDetector: createNoteDetector(),
  storage: createStorage(),
  microphonePermission: deviceMicrophonePermission,
  setScreenAwake,
  hideSplashScreen,
  // The library's class type is invariant in its props, which are wider than the app's.
  LinearGradient: props => <LinearGradient {...props} />,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
