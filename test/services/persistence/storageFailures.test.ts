import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { buildSnapshot, buildSnapshots } from '../../fixtures/snapshots';
import {
  advanceTime,
  createStorage,
  launchSnapshotStore,
  readStoredValue,
} from './launchStore';

jest.useFakeTimers();

const NEW_SNAPSHOT = buildSnapshot('new', 'A4', {
  createdAt: '2026-06-01T12:00:00.000Z',
});

describe('after a failed write', () => {
  async function launchAndFailWrite() {
    const launch = await launchSnapshotStore(createStorage());
    launch.storage.isWriteFailing = true;
    launch.store.saveSnapshot(NEW_SNAPSHOT);
    await advanceTime();
    launch.storage.isWriteFailing = false;
    return launch;
  }

  test('the failure is reported', async () => {
    const { onWriteFailure } = await launchAndFailWrite();

    expect(onWriteFailure).toHaveBeenCalledTimes(1);
  });

  test('the snapshot stays in memory', async () => {
    const { listVisibleIds } = await launchAndFailWrite();

    expect(listVisibleIds()).toEqual(['new']);
  });

  test('the next write stores it', async () => {
    const { store, listStoredIds } = await launchAndFailWrite();

    store.saveSnapshot(buildSnapshot('next'));
    await advanceTime();

    expect(listStoredIds()).toEqual(['next', 'new']);
  });

  test('synchronize stores it', async () => {
    const { store, listStoredIds } = await launchAndFailWrite();

    await store.synchronize();

    expect(listStoredIds()).toEqual(['new']);
  });
});

describe('with slow writes', () => {
  test('a slow write does not replace a later, faster one', async () => {
    const { store, storage, listStoredIds } =
      await launchSnapshotStore(createStorage());
    storage.writeDelayMs = 3000;
    store.saveSnapshot(buildSnapshot('first'));
    await advanceTime(100);

    storage.writeDelayMs = 1;
    store.saveSnapshot(buildSnapshot('second'));
    await advanceTime(5000);

    expect(listStoredIds()).toEqual(['second', 'first']);
  });

  test('changes during a write share one further write', async () => {
    const storage = createStorage({ snapshots: buildSnapshots(1) });
    const setItem = jest.spyOn(storage, 'setItem');
    const { store } = await launchSnapshotStore(storage);
    storage.writeDelayMs = 1000;

    for (const label of ['a', 'ab', 'abc', 'abcd']) {
      store.editText('s0', { label });
      await advanceTime(100);
    }
    await advanceTime(5000);

    expect(setItem).toHaveBeenCalledTimes(2);
    expect(readStoredValue(storage, 'snapshots')[0].label).toBe('abcd');
  });
});

describe('after a failed read', () => {
  function launchUnreadable() {
    const storage = createStorage({ snapshots: buildSnapshots(2) });
    storage.isReadFailing = true;
    return launchSnapshotStore(storage);
  }

  test('the problem is reported', async () => {
    const { store } = await launchUnreadable();

    expect(store.getState().storageProblem).toBe('unread');
  });

  test('a save fails instead of writing over the unread data', async () => {
    const { store, onWriteFailure, listStoredIds } = await launchUnreadable();

    store.saveSnapshot(NEW_SNAPSHOT);
    await advanceTime();

    expect(listStoredIds()).toEqual(['s0', 's1']);
    expect(onWriteFailure).toHaveBeenCalledTimes(1);
  });

  test('a save reads again and merges', async () => {
    const { store, storage, listStoredIds } = await launchUnreadable();
    storage.isReadFailing = false;

    store.saveSnapshot(NEW_SNAPSHOT);
    await advanceTime();

    expect(listStoredIds()).toEqual(['new', 's0', 's1']);
  });

  test('a merge keeps every snapshot, even beyond the limit', async () => {
    const { store, storage, listStoredIds } = await launchUnreadable();
    storage.items.set('snapshots', JSON.stringify(buildSnapshots(500)));
    storage.isReadFailing = false;

    store.saveSnapshot(NEW_SNAPSHOT);
    await advanceTime();

    expect(listStoredIds()).toHaveLength(501);
  });
});

describe('with corrupt data', () => {
  const [first, second] = buildSnapshots(2);
  const validText = JSON.stringify([first, second]);
  const truncatedText = validText.slice(0, -40);

  function launchWithText(snapshots: string, otherItems = {}) {
    return launchSnapshotStore(
      new FakeKeyValueStorage({ snapshots, ...otherItems }),
    );
  }

  describe.each([
    ['an entry that is no object', JSON.stringify([null, first]), ['s0']],
    [
      'an invalid date',
      JSON.stringify([first, { ...second, createdAt: 'soon' }]),
      ['s0'],
    ],
    [
      'an invalid note',
      JSON.stringify([{ ...first, notes: [{ midi: 'A' }] }, second]),
      ['s1'],
    ],
    ['a repeated id', JSON.stringify([first, first]), ['s0']],
    ['truncated JSON', truncatedText, ['s0']],
    ['a syntax error in one entry', validText.replace(',', ';'), ['s1']],
    ['JSON that is no array', '{"a":1}', []],
    ['empty text', '', []],
  ])('given %s', (_description, text, expectedIds) => {
    test('the valid entries load', async () => {
      const { listVisibleIds } = await launchWithText(text);

      expect(listVisibleIds()).toEqual(expectedIds);
    });

    test('the problem is reported and the text is backed up', async () => {
      const { store, storage } = await launchWithText(text);

      expect(store.getState().storageProblem).toBe('corrupt');
      expect(storage.items.get('snapshots.corrupt')).toBe(text);
    });
  });

  test('JSON in a label does not confuse the recovery', async () => {
    const text = JSON.stringify([{ ...first, label: '},{"id":"x"}' }, second]);

    const { listVisibleIds } = await launchWithText(text.slice(0, -1));

    expect(listVisibleIds()).toEqual(['s0', 's1']);
  });

  test('the text is not replaced while its backup cannot be written', async () => {
    const storage = new FakeKeyValueStorage({ snapshots: truncatedText });
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
      if (key === 'snapshots.corrupt') {
        throw new Error('Storage is full.');
      }
      storage.items.set(key, value);
    });
    const { store } = await launchSnapshotStore(storage);

    store.saveSnapshot(NEW_SNAPSHOT);
    await advanceTime();

    expect(storage.items.get('snapshots')).toBe(truncatedText);
  });

  test('an earlier backup is kept', async () => {
    const { storage } = await launchWithText('later', {
      'snapshots.corrupt': 'earlier',
    });

    expect(Object.fromEntries(storage.items)).toMatchObject({
      'snapshots.corrupt': 'earlier',
      'snapshots.corrupt.2': 'later',
    });
  });

  test('a second launch makes no second backup', async () => {
    const { storage } = await launchWithText(truncatedText);

    await launchSnapshotStore(storage);

    expect(storage.items.has('snapshots.corrupt.2')).toBe(false);
  });

  test('an acknowledged problem is not reported at the next launch', async () => {
    const { store, storage } = await launchWithText(truncatedText);
    store.acknowledgeCorruption();
    await advanceTime();

    const nextLaunch = await launchSnapshotStore(storage);

    expect(nextLaunch.store.getState().storageProblem).toBeNull();
  });
});
