/** Runs the phone's entry point. Only the libraries' native modules are replaced. */

import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, render, screen } from '@testing-library/react-native';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  NativeModules,
} from 'react-native';
import BootSplash from 'react-native-bootsplash';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
// Only Metro can inline the model.
jest.mock('../assets/models/basic-pitch.onnx', () => '');

const nativeRecorder = {
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNAudioRecord = nativeRecorder;
AppState.currentState = 'active';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [[, getRootComponent]] = registerComponent.mock.calls;

async function launchApp() {
  jest.clearAllMocks();
  const Root = getRootComponent();
  render(<Root />);
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

test('hides the splash screen', async () => {
  await launchApp();

  expect(BootSplash.hide).toHaveBeenCalled();
});

test('starts the recorder when the permission is granted', async () => {
  await launchApp();

  expect(nativeRecorder.start).toHaveBeenCalledTimes(1);
});

test('keeps the screen awake while listening', async () => {
  await launchApp();

  expect(activateKeepAwake).toHaveBeenCalled();
});

test('says that the detector is unavailable without its native module', async () => {
  await launchApp();

  expect(
    screen.getByText('Detector unavailable — restart the app'),
  ).toBeOnTheScreen();
});

test('releases the microphone and offers Resume on an interruption', async () => {
  await launchApp();

  await act(async () => DeviceEventEmitter.emit('interruption'));

  expect(nativeRecorder.stop).toHaveBeenCalled();
  expect(screen.getAllByRole('button', { name: /Resume/ })[0]).toBeEnabled();
});
