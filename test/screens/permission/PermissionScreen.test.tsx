import { screen } from '@testing-library/react-native';
import type { PermissionStatus } from '../../../services/MicrophonePermission';
import { renderApp } from '../../support/renderApp';
import { getButton, pressButton } from '../../support/appQueries';

async function answerFirstPrompt(promptResult: PermissionStatus) {
  const app = await renderApp({ isFirstLaunch: true });
  app.microphonePermission.promptResult = promptResult;
  await pressButton(app, 'Allow microphone');
  return app;
}

test('explains the microphone use before it captures', async () => {
  const app = await renderApp({ isFirstLaunch: true });

  expect(
    screen.getByText('Sound is analysed on this device only'),
  ).toBeOnTheScreen();
  expect(app.audioSource.isCapturing).toBe(false);
});

test('a grant opens the Tuner', async () => {
  await answerFirstPrompt('granted');

  expect(screen.getByText('Play and hold a note')).toBeOnTheScreen();
});

test('is skipped on the launch after a grant', async () => {
  const app = await answerFirstPrompt('granted');

  await app.restartApp();

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('a denial offers the system settings', async () => {
  const app = await answerFirstPrompt('denied');

  await pressButton(app, 'Open system settings');

  expect(app.microphonePermission.settingsOpenCount).toBe(1);
});

test('says so if the system settings do not open', async () => {
  const app = await answerFirstPrompt('blocked');
  app.microphonePermission.openSystemSettings = () =>
    Promise.reject(new Error('No activity.'));

  await pressButton(app, 'Open system settings');

  expect(
    screen.getByText(/^Couldn’t open your phone’s settings/),
  ).toBeOnTheScreen();
});

test('a second prompt can grant access after a denial', async () => {
  const app = await answerFirstPrompt('denied');
  app.microphonePermission.promptResult = 'granted';

  await pressButton(app, 'Ask me again');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('a permanent denial does not offer the prompt', async () => {
  await answerFirstPrompt('blocked');

  expect(screen.queryByText('Ask me again')).toBeNull();
});

test('a grant in the system settings starts listening on return', async () => {
  const app = await answerFirstPrompt('blocked');
  await app.setAppState('background');

  app.microphonePermission.status = 'granted';
  await app.setAppState('active');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('continuing without the microphone opens the blocked Tuner', async () => {
  const app = await answerFirstPrompt('blocked');

  await pressButton(app, 'Continue without microphone');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(getButton('Snapshots')).toBeEnabled();
});
