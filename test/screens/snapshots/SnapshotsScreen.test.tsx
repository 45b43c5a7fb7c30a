import { screen } from '@testing-library/react-native';
import { buildSnapshot, buildSnapshots } from '../../fixtures/snapshots';
import requiredFields from '../../fixtures/storage-required-fields.json';
import {
  createStorage,
  readStoredValue,
} from '../../services/persistence/launchStore';
import { renderApp } from '../../support/renderApp';
import { getRows, pressButton } from '../../support/appQueries';
import { deleteRow, openSnapshotList } from './snapshotActions';

const EMPTY_TEXT = 'No snapshots yet — tap Snapshot while holding a chord.';

/** Returns the labels that buildSnapshots gave to the rendered rows. */
function listRowLabels() {
  return screen.queryAllByText(/^s\d+$/).map(text => text.props.children);
}

test('an empty list says how to save a snapshot', async () => {
  await openSnapshotList([]);

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a row reads its chord, label, time, reference, note count and worst deviation', async () => {
  await openSnapshotList([
    buildSnapshot('id', 'Bb3 D4 F4', { label: 'Tuning A' }),
  ]);

  expect(getRows()[0]).toHaveAccessibleName(
    'B flat major, Tuning A, 19:05, A4 = 442, 3 notes, worst 14 cents sharp',
  );
});

test('rows are grouped by day, newest first', async () => {
  const [older, newer] = buildSnapshots(2);
  await openSnapshotList([
    { ...older, createdAt: new Date(2021, 0, 7, 12).toISOString() },
    { ...newer, createdAt: new Date(2021, 0, 8, 12).toISOString() },
  ]);

  const texts = screen.getAllByText(/January|^s\d$/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Friday 8 January 2021',
    's1',
    'Thursday 7 January 2021',
    's0',
  ]);
});

describe('deleting', () => {
  test('a second deletion joins the toast', async () => {
    await openSnapshotList(buildSnapshots(3));

    deleteRow(0);
    deleteRow(1);

    expect(screen.getByText('2 snapshots deleted')).toBeOnTheScreen();
  });

  test('Undo restores every pending row in position', async () => {
    const app = await openSnapshotList(buildSnapshots(3));
    deleteRow(2);
    deleteRow(0);

    await pressButton(app, 'Undo');

    expect(listRowLabels()).toEqual(['s0', 's1', 's2']);
  });

  test('Undo is withdrawn after 5 s', async () => {
    const app = await openSnapshotList(buildSnapshots(2));
    deleteRow(0);

    await app.advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('the snapshot survives process termination within 5 s', async () => {
    const app = await openSnapshotList(buildSnapshots(2));
    deleteRow(0);
    await app.advanceTime(4000);

    const restartedApp = await app.restartApp();
    await pressButton(restartedApp, 'Snapshots');

    expect(listRowLabels()).toEqual(['s0', 's1']);
  });
});

describe('with 500 snapshots', () => {
  test('only the first rows are rendered', async () => {
    await openSnapshotList(buildSnapshots(500));

    expect(getRows().length).toBeLessThan(20);
  });

  test('the oldest can be listed first', async () => {
    const app = await openSnapshotList(buildSnapshots(500));

    await pressButton(app, 'Show oldest first');

    expect(listRowLabels()[0]).toBe('s499');
  });

  test('a deletion updates the remaining capacity', async () => {
    const app = await openSnapshotList(buildSnapshots(500));
    await pressButton(app, 'Show oldest first');

    deleteRow(0);

    expect(screen.getByText('Room for 1 more')).toBeOnTheScreen();
  });
});

describe('storage problems', () => {
  test('corrupt data is reported at launch', async () => {
    await renderApp({ storage: createStorage({ snapshots: [null] }) });

    expect(screen.getByText(/snapshots couldn’t be read/)).toBeOnTheScreen();
  });

  test('the valid entries of corrupt data are listed under a notice', async () => {
    await openSnapshotList([...buildSnapshots(2), { id: 'damaged' }]);

    expect(screen.getByText(/Their data is damaged/)).toBeOnTheScreen();
    expect(listRowLabels()).toEqual(['s0', 's1']);
  });

  test('opening the list hides the launch toast', async () => {
    await openSnapshotList([null]);

    expect(screen.queryByText(/Open Snapshots for details/)).toBeNull();
  });

  test('OK dismisses the notice', async () => {
    const app = await openSnapshotList([null]);

    await pressButton(app, 'OK');

    expect(screen.queryByText(/Their data is damaged/)).toBeNull();
  });

  async function openUnreadableList() {
    const storage = createStorage({ snapshots: buildSnapshots(2) });
    const getItem = storage.getItem.bind(storage);
    const readSpy = jest
      .spyOn(storage, 'getItem')
      .mockImplementation(key =>
        key === 'snapshots'
          ? Promise.reject(new Error('Locked'))
          : getItem(key),
      );
    return { app: await openSnapshotList([], { storage }), readSpy };
  }

  test('unreadable storage is not presented as an empty list', async () => {
    await openUnreadableList();

    expect(screen.getByText(/couldn’t be loaded/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  test('Try again lists the snapshots once storage is readable', async () => {
    const { app, readSpy } = await openUnreadableList();
    readSpy.mockRestore();

    await pressButton(app, 'Try again');

    expect(listRowLabels()).toEqual(['s0', 's1']);
  });

  async function failSave() {
    const app = await renderApp();
    await app.playChord('A4');
    app.storage.isWriteFailing = true;
    await pressButton(app, 'Snapshot');
    return app;
  }

  test('a failed save shows a toast and stays in the list', async () => {
    const app = await failSave();

    await pressButton(app, 'Snapshots');

    expect(screen.getByText(/Couldn’t save your snapshots/)).toBeOnTheScreen();
    expect(getRows()).toHaveLength(1);
  });

  test('a failed save is written when the app is left', async () => {
    const app = await failSave();
    app.storage.isWriteFailing = false;

    await app.setAppState('background');

    expect(readStoredValue(app.storage, 'snapshots')).toHaveLength(1);
  });
});

describe('snapshots saved earlier', () => {
  test('follow the German note names', async () => {
    await openSnapshotList(
      [buildSnapshot('a', 'Bb3 D4 F4'), buildSnapshot('b', 'B3 Eb4 Gb4')],
      { settings: { noteNaming: 'german' } },
    );

    expect(screen.getByText('B-Dur')).toBeOnTheScreen();
    expect(screen.getByText('H-Dur')).toBeOnTheScreen();
  });

  test('open with only the required fields', async () => {
    const app = await renderApp({ storage: createStorage(requiredFields) });

    await pressButton(app, 'Snapshots');

    expect(getRows()[0]).toHaveTextContent(/B♭ Major.*Chorale.*\+14¢/);
  });

  test('follow the German note names with only the required fields', async () => {
    await openSnapshotList(requiredFields.snapshots, {
      settings: { noteNaming: 'german' },
    });

    expect(screen.getByText('B-Dur')).toBeOnTheScreen();
  });
});
