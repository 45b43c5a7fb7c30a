import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { FakeMicrophonePermission } from '../../dev/fakes/FakeMicrophonePermission';
import { darkTheme } from '../../theme';
import {
  getBars,
  getButton,
  getChordName,
  pressButton,
} from '../support/appQueries';
import { renderApp } from '../support/renderApp';
import { expectCentsWithin, readBars } from './readBars';

test('check 1: a denied microphone blocks the Tuner and offers the system settings', async () => {
  const microphonePermission = new FakeMicrophonePermission();
  microphonePermission.promptResult = 'blocked';
  const app = await renderApp({ isFirstLaunch: true, microphonePermission });

  await pressButton(app, 'Allow microphone');
  await pressButton(app, 'Continue without microphone');
  await app.playChord('A4');
  await pressButton(app, 'Open system settings');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(getButton('Snapshot')).toBeDisabled();
  expect(getBars()).toHaveLength(0);
  expect(microphonePermission.settingsOpenCount).toBe(1);
});

test('check 2: 3 s of silence shows "Play and hold a note" and the chord "—"', async () => {
  const app = await renderApp({ isFirstLaunch: true });
  await pressButton(app, 'Allow microphone');

  await app.playSilence(3000);

  expect(screen.getByText('Play and hold a note')).toBeOnTheScreen();
  expect(getChordName()).toHaveTextContent('—');
});

test('check 3: a 442 Hz sine at reference 442 is one A4 bar at 0¢ ± 1, and the chord "A"', async () => {
  const app = await renderApp({ settings: { displayMode: 'fromEqual' } });

  await app.playChord('A4', { referenceHz: 442 });

  const bars = readBars();
  expect(bars).toMatchObject([{ name: 'A4' }]);
  expectCentsWithin(bars[0].cents, 0, 1);
  expect(getChordName()).toHaveTextContent('A');
});

test('check 4: a 442 Hz sine at reference 440 reads about +7.9¢', async () => {
  const app = await renderApp({ settings: { referenceHz: 440 } });

  await app.playChord('A4', { referenceHz: 442 });

  expect(readBars()).toMatchObject([{ name: 'A4', cents: 8 }]);
});

test('check 5: an equal-tempered B♭ major triad has its third 14¢ above a target of −14', async () => {
  const app = await renderApp();

  await app.playChord('Bb3 D4 F4');

  const bars = readBars();
  expect(getChordName()).toHaveTextContent('B♭ Major');
  expect(bars).toMatchObject([
    { name: 'B♭3' },
    { name: 'D4', targetCents: -14 },
    { name: 'F4' },
  ]);
  expectCentsWithin(bars[1].cents, 13.7, 1);
});

test('check 6: the third lowered by 14¢ is green and within ±3¢', async () => {
  const app = await renderApp();

  await app.playChord('Bb3 D4-14 F4');

  const [, third] = readBars();
  expect(third).toMatchObject({ name: 'D4', color: darkTheme.colors.green });
  expectCentsWithin(third.cents, 0, 3);
});

test('check 7: the reference stops at 450, and "Reset to 442" restores the chip', async () => {
  const app = await renderApp({ settings: { referenceHz: 449 } });
  await pressButton(app, /Settings/);

  await pressButton(app, 'Raise reference pitch');
  await pressButton(app, 'Raise reference pitch');
  expect(screen.getByLabelText('450 hertz')).toBeOnTheScreen();

  await pressButton(app, 'Reset to 442');
  await pressButton(app, 'Back');
  expect(screen.getByText('A4 = 442')).toBeOnTheScreen();
});

test('check 8: the spectrum panel has an orange marker at each of the three frequencies', async () => {
  const app = await renderApp();
  await pressButton(app, /Settings/);
  fireEvent.press(screen.getByRole('switch', { name: 'Spectrum panel' }));
  await pressButton(app, 'Back');

  await app.playChord('Bb3 D4 F4');

  const markers = screen.getAllByTestId('spectrum-marker').map(marker => {
    const axisFraction =
      parseFloat(StyleSheet.flatten(marker.props.style).left) / 100;
    return {
      frequencyHz: Math.round(55 * (4000 / 55) ** axisFraction),
      color: marker.find(
        child => typeof child.props.fill === 'string' && child.props.d,
      ).props.fill,
    };
  });
  const color = darkTheme.colors.spectrumMarker;
  expect(markers).toEqual([
    { frequencyHz: 234, color },
    { frequencyHz: 295, color },
    { frequencyHz: 351, color },
  ]);
});

test('check 9: C, E♭, G and B♭ read "Cm7"', async () => {
  const app = await renderApp();

  await app.playChord('C4 Eb4 G4 Bb4');

  expect(getChordName()).toHaveTextContent('Cm7');
});
