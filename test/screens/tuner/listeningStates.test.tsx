import { screen } from '@testing-library/react-native';
import { FakeAudioSource } from '../../../dev/fakes/FakeAudioSource';
import { FakeMicrophonePermission } from '../../../dev/fakes/FakeMicrophonePermission';
import { UnavailableNoteDetector } from '../../../dev/fakes/UnavailableNoteDetector';
import { renderApp } from '../../support/renderApp';
import { getBars, getButton, pressButton } from '../../support/appQueries';

async function pauseOnNote() {
  const app = await renderApp();
  await app.playChord('A4');
  await pressButton(app, 'Pause');
  return app;
}

async function renderWithStartFailure() {
  const audioSource = new FakeAudioSource();
  audioSource.isStartFailing = true;
  return renderApp({ audioSource });
}

describe('Pause', () => {
  test('keeps the reading, marked as paused', async () => {
    await pauseOnNote();

    expect(getBars()).toHaveLength(1);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('stops capture and lets the screen sleep', async () => {
    const app = await pauseOnNote();

    expect(app.audioSource.isCapturing).toBe(false);
    expect(app.setScreenAwake).toHaveBeenLastCalledWith(false);
  });

  test('still allows a snapshot', async () => {
    const app = await pauseOnNote();

    await pressButton(app, 'Snapshot');

    expect(screen.getByText('Snapshot saved')).toBeOnTheScreen();
  });

  test('applies a new reference pitch to the reading', async () => {
    const app = await pauseOnNote();

    await pressButton(app, 'A4 = 442, Settings');
    await pressButton(app, 'Lower reference pitch');
    await pressButton(app, 'Lower reference pitch');
    await pressButton(app, 'Back');

    expect(getBars()[0]).toHaveAccessibleName('A4, root, 8 cents sharp');
  });

  test('Resume starts from an empty reading', async () => {
    const app = await pauseOnNote();

    await pressButton(app, 'Resume');

    expect(screen.getByText('Play and hold a note')).toBeOnTheScreen();
  });
});

describe('app state', () => {
  test('shows Resume on return from the background', async () => {
    const app = await renderApp();

    await app.setAppState('background');
    await app.setAppState('active');

    expect(screen.getByText('Listening is paused')).toBeOnTheScreen();
    expect(getButton('Resume')).toBeEnabled();
  });

  test('keeps listening while inactive', async () => {
    const app = await renderApp();

    await app.setAppState('inactive');

    expect(app.audioSource.isCapturing).toBe(true);
  });
});

describe('an interruption', () => {
  test('is explained in the empty state', async () => {
    const app = await renderApp();

    await app.emitAudioEvent({ type: 'interrupted' });

    expect(
      screen.getByText('Another app took the microphone'),
    ).toBeOnTheScreen();
  });

  test('is explained above a kept reading', async () => {
    const app = await renderApp();
    await app.playChord('A4');

    await app.emitAudioEvent({ type: 'interrupted' });

    expect(
      screen.getByText('Another app took the microphone'),
    ).toBeOnTheScreen();
    expect(getBars()).toHaveLength(1);
  });
});

describe('a microphone failure', () => {
  test('is shown if capture does not start', async () => {
    await renderWithStartFailure();

    expect(
      screen.getByText('The microphone isn’t responding'),
    ).toBeOnTheScreen();
  });

  test('replaces the bars if capture has started', async () => {
    const app = await renderApp();
    await app.playChord('A4');

    await app.emitAudioEvent({
      type: 'failed',
      error: new Error('Read failed.'),
    });

    expect(getBars()).toHaveLength(0);
    expect(getButton('Try again')).toBeEnabled();
  });

  test('ends with a successful retry', async () => {
    const app = await renderWithStartFailure();
    app.audioSource.isStartFailing = false;

    await pressButton(app, 'Try again');

    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

describe('a revocation', () => {
  test('while listening replaces the bars with the blocked state', async () => {
    const app = await renderApp();
    await app.playChord('A4');

    await app.emitAudioEvent({ type: 'permissionRevoked' });

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    expect(getBars()).toHaveLength(0);
  });

  test('in the background blocks on return', async () => {
    const app = await renderApp();
    await app.setAppState('background');

    app.microphonePermission.status = 'blocked';
    await app.setAppState('active');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  test('between launches blocks at launch', async () => {
    await renderApp({
      microphonePermission: new FakeMicrophonePermission('denied'),
    });

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });
});

describe('an unavailable detector', () => {
  test('asks for a restart', async () => {
    await renderApp({ noteDetector: new UnavailableNoteDetector() });

    expect(
      screen.getByText('Detector unavailable — restart the app'),
    ).toBeOnTheScreen();
  });

  test('leaves the spectrum working', async () => {
    const app = await renderApp({
      noteDetector: new UnavailableNoteDetector(),
      settings: { showSpectrum: true },
    });

    await app.playChord('A4', { durationMs: 500 });

    const drawnPaths = screen
      .getByTestId('heat-map')
      .findAll(node => node.props.d?.length > 0);
    expect(drawnPaths.length).toBeGreaterThan(0);
  });
});
