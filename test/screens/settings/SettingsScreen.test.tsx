import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Settings } from '../../../domain/Settings';
import requiredFields from '../../fixtures/storage-required-fields.json';
import {
  createStorage,
  readStoredValue,
} from '../../services/persistence/launchStore';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { pressButton } from '../../support/appQueries';

async function openSettings(settings: Partial<Settings> = {}) {
  const app = await renderApp({ settings });
  await pressButton(app, /Settings/);
  return app;
}

async function readStoredSettings(app: RenderedApp) {
  await app.waitUntilIdle();
  return readStoredValue(app.storage, 'settings');
}

test.each([
  ['Raise reference pitch', 436],
  ['Lower reference pitch', 434],
  ['Reset to 442', 442],
])('"%s" changes 435 Hz to %i Hz', async (buttonName, expectedHz) => {
  const app = await openSettings({ referenceHz: 435 });

  await pressButton(app, buttonName);

  expect(screen.getByLabelText(`${expectedHz} hertz`)).toBeOnTheScreen();
  expect((await readStoredSettings(app)).referenceHz).toBe(expectedHz);
});

test.each([
  [450, 'Raise reference pitch'],
  [430, 'Lower reference pitch'],
])('at %i Hz, "%s" is disabled', async (referenceHz, name) => {
  await openSettings({ referenceHz });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the slider sets the reference', async () => {
  const app = await openSettings();

  fireEvent(screen.getByLabelText('Reference pitch'), 'valueChange', 438);

  expect((await readStoredSettings(app)).referenceHz).toBe(438);
});

test.each([
  ['switch', 'Spectrum panel', { showSpectrum: true }],
  ['switch', 'Cents from equal temperament', { displayMode: 'fromEqual' }],
  ['radio', 'High', { sensitivity: 'high' }],
  ['radio', 'Harmonic minus 31 cents', { seventhTarget: 'harmonic' }],
  ['radio', 'B flat', { transposition: 'Bb' }],
  ['radio', 'By chord', { accidentals: 'byChord' }],
  ['radio', 'German', { noteNaming: 'german' }],
  ['radio', 'Light', { appearance: 'light' }],
])('the %s "%s" stores %j', async (role, name, expectedSettings) => {
  const app = await openSettings();

  fireEvent.press(screen.getByRole(role, { name }));

  expect(screen.getByRole(role, { name })).toBeChecked();
  expect(await readStoredSettings(app)).toMatchObject(expectedSettings);
});

test('instrument keys follow the note names', async () => {
  await openSettings({ noteNaming: 'german', accidentals: 'sharp' });

  const options = within(screen.getByLabelText('Transposition')).getAllByRole(
    'radio',
  );

  expect(options.map(option => option.props.accessibilityLabel)).toEqual([
    'C',
    'B',
    'A',
    'Es',
    'F',
  ]);
});

test('settings stored with only the required fields open unchanged', async () => {
  const app = await renderApp({ storage: createStorage(requiredFields) });

  await pressButton(app, 'A4 = 438, Settings');

  expect(screen.getByRole('switch', { name: 'Spectrum panel' })).toBeChecked();
  expect(
    screen
      .getAllByRole('radio', { checked: true })
      .map(option => option.props.accessibilityLabel),
  ).toEqual([
    'Low',
    'Harmonic minus 31 cents',
    'C',
    'Flats',
    'English',
    'Dark',
  ]);
});

test('a failed write shows a toast and keeps the setting', async () => {
  const app = await openSettings();
  app.storage.isWriteFailing = true;

  fireEvent.press(screen.getByRole('radio', { name: 'Low' }));
  await app.waitUntilIdle();

  expect(screen.getByText(/Couldn’t save your settings/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
});
