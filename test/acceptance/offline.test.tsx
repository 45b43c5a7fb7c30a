import { getChordName, getRows, pressButton } from '../support/appQueries';
import { disableNetwork } from './disableNetwork';

test('check 12: a fresh launch detects, names and saves a chord without any network call', async () => {
  const calledApiNames = disableNetwork();
  // Loaded here, so that a call made while the app's modules load also counts.
  const { renderApp } = require('../support/renderApp');
  const app = await renderApp({ isFirstLaunch: true });
  await pressButton(app, 'Allow microphone');

  await app.playChord('Bb3 D4 F4');
  expect(getChordName()).toHaveTextContent('B♭ Major');

  await pressButton(app, 'Snapshot');
  await pressButton(await app.restartApp(), 'Snapshots');
  expect(getRows()[0]).toHaveTextContent(/B♭ Major/);
  expect(calledApiNames).toEqual([]);
});

// Node's Socket is shared with the other test files of this process.
afterAll(() => jest.restoreAllMocks());
