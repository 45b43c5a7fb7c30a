import fc from 'fast-check';
import { UNDO_TIMEOUT_MS } from '../../../services/persistence/SnapshotStore';
import { buildSnapshot, buildSnapshots } from '../../fixtures/snapshots';
import { advanceTime, createStorage, launchSnapshotStore } from './launchStore';

jest.useFakeTimers();

const operationArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom('save', 'undo', 'synchronize', 'restart'),
  }),
  fc.record({
    type: fc.constantFrom('edit', 'delete'),
    rowIndex: fc.nat(),
  }),
  fc.record({
    type: fc.constant('wait'),
    durationMs: fc.constantFrom(0, 100, 3000, UNDO_TIMEOUT_MS),
  }),
  fc.record({
    type: fc.constant('setFaults'),
    faults: fc.record({
      isReadFailing: fc.boolean(),
      isWriteFailing: fc.boolean(),
      writeDelayMs: fc.constantFrom(0, 500, 7000),
    }),
  }),
);

/**
 * Runs operations on a store, beside a model of which snapshots must exist. A
 * restart may lose only those that never reached storage. After each operation,
 * every stored snapshot that was not deleted must still be stored.
 */
async function runOperations(operations) {
  const initialSnapshots = buildSnapshots(3);
  let launch = await launchSnapshotStore(
    createStorage({ snapshots: initialSnapshots }),
  );
  let retainedIds = initialSnapshots.map(({ id }) => id);
  let durableIds = retainedIds;
  let pendingIds = [];
  let pendingTimeMs = 0;

  for (const [index, operation] of operations.entries()) {
    const { type, rowIndex, durationMs, faults } = operation;
    const { store, storage } = launch;
    const visibleIds = launch.listVisibleIds();
    const targetId = visibleIds[rowIndex % visibleIds.length];
    if (type === 'save') {
      store.saveSnapshot(buildSnapshot(`new${index}`));
      retainedIds = [...retainedIds, `new${index}`];
    } else if (type === 'edit' && targetId) {
      store.editText(targetId, { label: `edit${index}` });
    } else if (type === 'delete' && targetId) {
      store.requestDeletion(targetId);
      pendingIds.push(targetId);
      pendingTimeMs = 0;
    } else if (type === 'undo') {
      store.undoDeletions();
      pendingIds = [];
    } else if (type === 'synchronize') {
      store.synchronize();
    } else if (type === 'setFaults') {
      Object.assign(storage, faults);
    } else if (type === 'wait') {
      await advanceTime(durationMs);
      pendingTimeMs += durationMs;
      if (pendingTimeMs >= UNDO_TIMEOUT_MS) {
        retainedIds = retainedIds.filter(id => !pendingIds.includes(id));
        pendingIds = [];
      }
    } else if (type === 'restart') {
      jest.clearAllTimers();
      launch = await launchSnapshotStore(storage);
      retainedIds = durableIds;
      pendingIds = [];
    }
    await advanceTime();

    const storedIds = launch.listStoredIds();
    const expectedIds = durableIds.filter(id => retainedIds.includes(id));
    expect(storedIds).toEqual(expect.arrayContaining(expectedIds));
    durableIds = storedIds.filter(id => retainedIds.includes(id));
  }
  return { launch, retainedIds };
}

test('no sequence of operations loses a snapshot that was not deleted', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
      async operations => {
        jest.clearAllTimers();
        const { launch, retainedIds } = await runOperations([
          ...operations,
          {
            type: 'setFaults',
            faults: {
              isReadFailing: false,
              isWriteFailing: false,
              writeDelayMs: 0,
            },
          },
          { type: 'wait', durationMs: 60_000 },
          { type: 'synchronize' },
        ]);

        expect(launch.listStoredIds()).toEqual(
          expect.arrayContaining(retainedIds),
        );
      },
    ),
    { seed: 10, numRuns: 200 },
  );
});
