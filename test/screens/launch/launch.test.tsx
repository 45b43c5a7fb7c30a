import { screen } from '@testing-library/react-native';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import * as gradientModule from '../../../dev/fakes/FakeLinearGradient';
import { TrackedNoteDetector } from '../../../dev/fakes/TrackedNoteDetector';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/appQueries';

afterEach(() => jest.restoreAllMocks());

test('keeps the splash screen while storage is being read', async () => {
  const storage = new FakeKeyValueStorage();
  storage.getItem = () => new Promise(() => {});

  const app = await renderApp({ storage });

  expect(app.hideSplashScreen).not.toHaveBeenCalled();
});

test('hides the splash screen once storage has been read', async () => {
  const app = await renderApp();

  expect(app.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('the Tuner says that the detector is loading', async () => {
  // Otherwise renderApp waits for the model.
  jest
    .spyOn(TrackedNoteDetector.prototype, 'waitUntilIdle')
    .mockResolvedValue();

  await renderApp({
    noteDetector: {
      loadModel: () => new Promise(() => {}),
      detectNotes: jest.fn(),
    },
  });

  expect(screen.getByText('The note detector is loading.')).toBeOnTheScreen();
});

test.each([
  { appearance: 'dark', statusBarStyle: 'light' },
  { appearance: 'light', statusBarStyle: 'dark' },
] as const)(
  'the $appearance appearance has a $statusBarStyle status bar',
  async ({ appearance, statusBarStyle }) => {
    await renderApp({ settings: { appearance } });

    expect(screen.UNSAFE_queryAllByProps({ statusBarStyle })).not.toHaveLength(
      0,
    );
  },
);

describe('after a render error', () => {
  async function renderFailingApp() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const gradient = jest
      .spyOn(gradientModule, 'FakeLinearGradient')
      .mockImplementation(() => {
        throw new Error('The gradient failed to render.');
      });
    const app = await renderApp({ settings: { showSpectrum: true } });
    gradient.mockImplementation(() => <></>);
    return app;
  }

  test('shows the restart screen and stops capture', async () => {
    const app = await renderFailingApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(app.audioSource.isCapturing).toBe(false);
  });

  test('Restart returns to the listening Tuner', async () => {
    const app = await renderFailingApp();

    await pressButton(app, 'Restart');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});
