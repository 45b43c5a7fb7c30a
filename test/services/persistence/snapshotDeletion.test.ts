import { buildSnapshot, buildSnapshots } from '../../fixtures/snapshots';
import { advanceTime, createStorage, launchSnapshotStore } from './launchStore';

jest.useFakeTimers();

function launchWithSnapshots(count: number) {
  return launchSnapshotStore(
    createStorage({ snapshots: buildSnapshots(count) }),
  );
}

test('a deleted snapshot is hidden at once', async () => {
  const { store, listVisibleIds } = await launchWithSnapshots(3);

  store.requestDeletion('s1');

  expect(listVisibleIds()).toEqual(['s0', 's2']);
});

test.each([
  [4999, ['s0', 's1']],
  [5000, ['s0']],
])('%i ms after a deletion, storage holds %j', async (delayMs, expectedIds) => {
  const { store, listStoredIds } = await launchWithSnapshots(2);

  store.requestDeletion('s1');
  await advanceTime(delayMs);

  expect(listStoredIds()).toEqual(expectedIds);
});

test('a further deletion restarts the timeout of both', async () => {
  const { store, listStoredIds } = await launchWithSnapshots(3);

  store.requestDeletion('s0');
  await advanceTime(4000);
  store.requestDeletion('s2');
  await advanceTime(4000);

  expect(listStoredIds()).toEqual(['s0', 's1', 's2']);
});

test('undo restores overlapping deletions in position', async () => {
  const { store, listVisibleIds } = await launchWithSnapshots(4);
  store.requestDeletion('s2');
  store.requestDeletion('s0');

  store.undoDeletions();
  await advanceTime(6000);

  expect(listVisibleIds()).toEqual(['s0', 's1', 's2', 's3']);
});

test('a deletion after an undo removes only its own snapshot', async () => {
  const { store, listStoredIds } = await launchWithSnapshots(3);
  store.requestDeletion('s0');
  store.undoDeletions();

  store.requestDeletion('s1');
  await advanceTime(5000);

  expect(listStoredIds()).toEqual(['s0', 's2']);
});

test('undo after the timeout restores nothing', async () => {
  const { store, listVisibleIds } = await launchWithSnapshots(2);
  store.requestDeletion('s0');
  await advanceTime(5000);

  store.undoDeletions();

  expect(listVisibleIds()).toEqual(['s1']);
});

test('a repeated deletion of one snapshot counts once', async () => {
  const { store } = await launchWithSnapshots(2);

  store.requestDeletion('s0');
  store.requestDeletion('s0');

  expect(store.getState().pendingDeletionIds).toEqual(['s0']);
});

test('a pending deletion survives process termination, even after another write', async () => {
  const { store, storage } = await launchWithSnapshots(2);
  store.requestDeletion('s0');
  store.editText('s1', { label: 'Edited' });
  await advanceTime(4000);
  jest.clearAllTimers();

  const { listVisibleIds } = await launchSnapshotStore(storage);

  expect(listVisibleIds()).toEqual(['s0', 's1']);
});

describe('at the limit', () => {
  test('the 500th snapshot is saved', async () => {
    const { store } = await launchWithSnapshots(499);

    expect(store.saveSnapshot(buildSnapshot('new'))).toBe('saved');
  });

  test('the 501st is refused', async () => {
    const { store, listVisibleIds } = await launchWithSnapshots(500);

    expect(store.saveSnapshot(buildSnapshot('new'))).toBe('limitReached');
    expect(listVisibleIds()).not.toContain('new');
  });

  test('a save at the limit commits a pending deletion', async () => {
    const { store, listStoredIds } = await launchWithSnapshots(500);
    store.requestDeletion('s499');

    store.saveSnapshot(buildSnapshot('new'));
    store.undoDeletions();
    await advanceTime();

    expect(listStoredIds()).toHaveLength(500);
    expect(listStoredIds()[0]).toBe('new');
  });

  test('a save below the limit leaves a pending deletion undoable', async () => {
    const { store, listVisibleIds } = await launchWithSnapshots(499);
    store.requestDeletion('s498');

    store.saveSnapshot(buildSnapshot('new'));
    store.undoDeletions();

    expect(listVisibleIds()).toContain('s498');
  });
});
