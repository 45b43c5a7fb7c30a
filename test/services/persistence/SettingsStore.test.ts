import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { DEFAULT_SETTINGS } from '../../../domain/Settings';
import {
  advanceTime,
  createStorage,
  launchSettingsStore,
  readStoredValue,
} from './launchStore';

jest.useFakeTimers();

test('empty storage gives the defaults', async () => {
  const { store } = await launchSettingsStore(createStorage());

  expect(store.getState()).toEqual(DEFAULT_SETTINGS);
});

test('a change is written at once', async () => {
  const storage = createStorage();
  const { store } = await launchSettingsStore(storage);

  store.updateSettings({ sensitivity: 'high' });
  await advanceTime();

  expect(readStoredValue(storage, 'settings').sensitivity).toBe('high');
});

test('a change to the current value writes nothing', async () => {
  const storage = createStorage();
  const { store } = await launchSettingsStore(storage);

  store.updateSettings({ referenceHz: 442 });
  await advanceTime();

  expect(storage.items.size).toBe(0);
});

test('a changed reference is clamped', async () => {
  const { store } = await launchSettingsStore(createStorage());

  store.updateSettings({ referenceHz: 451 });

  expect(store.getState().referenceHz).toBe(450);
});

test.each([
  [415, 430],
  [999, 450],
  ['440', 442],
])('the stored reference %p loads as %i', async (referenceHz, expectedHz) => {
  const storage = createStorage({ settings: { referenceHz } });

  const { store } = await launchSettingsStore(storage);

  expect(store.getState().referenceHz).toBe(expectedHz);
});

test('an invalid setting takes its default and the others stay', async () => {
  const storage = createStorage({
    settings: { sensitivity: 'extreme', accidentals: 'sharp' },
  });

  const { store } = await launchSettingsStore(storage);

  expect(store.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    accidentals: 'sharp',
  });
});

test.each(['{"referenceHz":4', 'null', '[]'])(
  'the corrupt text %s is backed up',
  async text => {
    const storage = new FakeKeyValueStorage({ settings: text });

    await launchSettingsStore(storage);

    expect(storage.items.get('settings.corrupt')).toBe(text);
  },
);

test('a change after a failed read is merged into the stored settings', async () => {
  const storage = createStorage({ settings: { referenceHz: 438 } });
  storage.isReadFailing = true;
  const { store } = await launchSettingsStore(storage);
  storage.isReadFailing = false;

  store.updateSettings({ showSpectrum: true });
  await advanceTime();

  expect(readStoredValue(storage, 'settings')).toMatchObject({
    referenceHz: 438,
    showSpectrum: true,
  });
});
