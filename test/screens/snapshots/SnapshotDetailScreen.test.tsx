import { fireEvent, screen } from '@testing-library/react-native';
import { COMMIT_INTERVAL_MS } from '../../../screens/snapshots/detail/useThrottledDraft';
import { buildSnapshot } from '../../fixtures/snapshots';
import { readStoredValue } from '../../services/persistence/launchStore';
import type { RenderedApp } from '../../support/renderApp';
import { getBars, getRows, pressButton } from '../../support/appQueries';
import { openSnapshotDetail } from './snapshotActions';

const SNAPSHOT = buildSnapshot('id', 'Bb3 D4 F4');

/** Types one character at a time, with no time in between. */
function typeText(fieldLabel: string, text: string) {
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(
      screen.getByLabelText(fieldLabel),
      text.slice(0, length),
    );
  }
}

function readStoredSnapshot(app: RenderedApp) {
  return readStoredValue(app.storage, 'snapshots')[0];
}

function listBarLabels() {
  return getBars().map(bar => bar.props['aria-label']);
}

test('shows the frozen bars', async () => {
  await openSnapshotDetail(SNAPSHOT);

  expect(listBarLabels()).toEqual([
    'B flat 3, root, on target',
    'D4, third, 14 cents sharp',
    'F4, fifth, 2 cents flat',
  ]);
});

test('keeps the reference and targets of the time of saving', async () => {
  await openSnapshotDetail(buildSnapshot('id', 'C4 E4 G4 Bb4'), {
    settings: { referenceHz: 430, seventhTarget: 'harmonic' },
  });

  expect(listBarLabels()[3]).toBe('B flat 4, minor seventh, 4 cents sharp');
});

test('spells the notes by chord', async () => {
  await openSnapshotDetail(buildSnapshot('id', 'D4 Gb4 A4'), {
    settings: { accidentals: 'byChord' },
  });

  expect(listBarLabels()[1]).toMatch(/^F sharp 4/);
});

test.each([
  ['Label', 60],
  ['Note', 500],
])('the field %s holds %i emoji', async (fieldLabel, maxLength) => {
  await openSnapshotDetail(SNAPSHOT);

  fireEvent.changeText(screen.getByLabelText(fieldLabel), '🎺'.repeat(600));

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(
    '🎺'.repeat(maxLength),
  );
  expect(screen.getByText(`${maxLength} / ${maxLength}`)).toBeOnTheScreen();
});

test.each([
  ['the screen is left', app => pressButton(app, 'Back')],
  ['the app is left', app => app.setAppState('background')],
  [
    'the field loses focus',
    () => fireEvent(screen.getByLabelText('Note'), 'blur'),
  ],
  ['typing pauses', app => app.advanceTime(COMMIT_INTERVAL_MS)],
])('typed text is stored when %s', async (_event, runEvent) => {
  const app = await openSnapshotDetail(SNAPSHOT);
  typeText('Note', 'Third too high');

  await runEvent(app);
  await app.waitUntilIdle();

  expect(readStoredSnapshot(app).note).toBe('Third too high');
});

test('editing one field keeps the other', async () => {
  const app = await openSnapshotDetail(SNAPSHOT);

  typeText('Label', 'Bar 32');
  typeText('Note', 'Horns');
  await app.advanceTime(COMMIT_INTERVAL_MS);

  expect(readStoredSnapshot(app)).toMatchObject({
    label: 'Bar 32',
    note: 'Horns',
  });
});

test('continuous typing writes once per interval', async () => {
  const app = await openSnapshotDetail(SNAPSHOT);
  const setItem = jest.spyOn(app.storage, 'setItem');

  for (let length = 1; length <= 19; length += 1) {
    fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(length));
    await app.advanceTime(COMMIT_INTERVAL_MS / 10);
  }

  expect(setItem).toHaveBeenCalledTimes(2);
});

test('the list shows the new label', async () => {
  const app = await openSnapshotDetail(SNAPSHOT);
  typeText('Label', 'Bar 32');

  await pressButton(app, 'Back');

  expect(getRows()[0]).toHaveTextContent(/Bar 32/);
});

test('a cancelled deletion keeps the snapshot', async () => {
  const app = await openSnapshotDetail(SNAPSHOT);
  await pressButton(app, 'Delete snapshot');

  await pressButton(app, 'Cancel');
  await app.advanceTime(6000);

  expect(readStoredSnapshot(app)).toEqual(SNAPSHOT);
});

test('a confirmed deletion returns to the list without the snapshot', async () => {
  const app = await openSnapshotDetail(SNAPSHOT);
  await pressButton(app, 'Delete snapshot');

  await pressButton(app, 'Delete');

  expect(screen.getByText(/No snapshots yet/)).toBeOnTheScreen();
});

test('Undo restores the snapshot with the text typed just before', async () => {
  const app = await openSnapshotDetail(SNAPSHOT);
  typeText('Label', 'Bar 32');
  await pressButton(app, 'Delete snapshot');
  await pressButton(app, 'Delete');

  await pressButton(app, 'Undo');

  expect(getRows()[0]).toHaveTextContent(/Bar 32/);
});
