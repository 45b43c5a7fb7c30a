import { DEFAULT_SETTINGS } from '../../../domain/Settings';
import { MAX_SNAPSHOT_COUNT } from '../../../domain/Snapshot';
import { buildFullSnapshot, buildSnapshots } from '../../fixtures/snapshots';
import release100 from '../../fixtures/storage-1.0.0.json';
import requiredFields from '../../fixtures/storage-required-fields.json';
import {
  advanceTime,
  createStorage,
  launchSettingsStore,
  launchSnapshotStore,
  readStoredValue,
} from './launchStore';

jest.useFakeTimers();

/** The size of Android's SQLite cursor window, which must hold a whole value. */
const ANDROID_ROW_BYTE_COUNT = 2_000_000;

// These fixtures stand for data on users' phones. Never edit them: add one per changed format.
describe.each([
  ['release 1.0.0', release100],
  ['only the required fields', requiredFields],
])('data with the format of %s', (_format, fixture) => {
  test('its settings open unchanged', async () => {
    const { store } = await launchSettingsStore(createStorage(fixture));

    expect(store.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      ...fixture.settings,
    });
  });

  test('its snapshots open unchanged', async () => {
    const { store } = await launchSnapshotStore(createStorage(fixture));

    expect(store.getState()).toMatchObject({
      snapshots: fixture.snapshots,
      storageProblem: null,
    });
  });

  test('its snapshots are unchanged by a later save', async () => {
    const { store, storage } = await launchSnapshotStore(
      createStorage(fixture),
    );

    store.saveSnapshot(buildFullSnapshot(0));
    await advanceTime();

    expect(readStoredValue(storage, 'snapshots').slice(1)).toEqual(
      fixture.snapshots,
    );
  });
});

test('an edit is limited and stripped of control characters', async () => {
  const storage = createStorage({ snapshots: buildSnapshots(1) });
  const { store } = await launchSnapshotStore(storage);

  store.editText('s0', { label: '🎺'.repeat(61), note: 'a\u0000\nb' });
  await advanceTime();

  expect(readStoredValue(storage, 'snapshots')[0]).toMatchObject({
    label: '🎺'.repeat(60),
    note: 'a\nb',
  });
});

describe('500 full snapshots in emoji', () => {
  const snapshots = Array.from({ length: MAX_SNAPSHOT_COUNT }, (_, index) =>
    buildFullSnapshot(index),
  );

  async function saveSnapshots() {
    const { store, storage } = await launchSnapshotStore(createStorage());
    snapshots.forEach(snapshot => store.saveSnapshot(snapshot));
    await advanceTime();
    return storage;
  }

  test('fit one Android row', async () => {
    const storage = await saveSnapshots();

    expect(Buffer.byteLength(storage.items.get('snapshots'))).toBeLessThan(
      ANDROID_ROW_BYTE_COUNT,
    );
  });

  test('open whole', async () => {
    const { store } = await launchSnapshotStore(await saveSnapshots());

    expect(store.getState().snapshots).toEqual([...snapshots].reverse());
  });
});
