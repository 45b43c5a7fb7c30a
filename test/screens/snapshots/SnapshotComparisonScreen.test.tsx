import { fireEvent, screen } from '@testing-library/react-native';
import { buildSnapshot, buildSnapshots } from '../../fixtures/snapshots';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { getRows, pressButton } from '../../support/appQueries';
import { openSnapshotList } from './snapshotActions';

async function selectRows(app: RenderedApp, ...rowIndices: number[]) {
  await pressButton(app, 'Compare');
  rowIndices.forEach(rowIndex => fireEvent.press(getRows()[rowIndex]));
}

async function compareChords(
  beforeNotation: string,
  afterNotation: string,
  afterReferenceHz = 442,
) {
  const app = await openSnapshotList([
    buildSnapshot('after', afterNotation, {
      createdAt: '2026-02-01T10:00:00.000Z',
      referenceHz: afterReferenceHz,
    }),
    buildSnapshot('before', beforeNotation),
  ]);
  await selectRows(app, 0, 1);
  await pressButton(app, 'Compare 2 snapshots');
}

function listNoteLabels() {
  return screen
    .getAllByTestId('note-comparison')
    .map(row => row.props['aria-label']);
}

test('a conductor saves the last chord, saves another and sees which note improved', async () => {
  const app = await renderApp();
  await app.playChord('Bb3 D4 F4+2');
  await app.playSilence(1500);
  await pressButton(app, /^Save/);
  await app.playChord('Bb3 D4-13.7 F4+2');
  await pressButton(app, 'Snapshot');

  await pressButton(app, 'Snapshots');
  await selectRows(app, 0, 1);
  await pressButton(app, 'Compare 2 snapshots');

  expect(listNoteLabels()).toEqual([
    expect.stringMatching(/^B flat 3, .*no change$/),
    expect.stringMatching(
      /^D4, before 1[34] cents sharp, .*1[34] cents closer$/,
    ),
    expect.stringMatching(/^F4, .*no change$/),
  ]);
});

test('each note reads its change', async () => {
  await compareChords('Bb3-5 D4 F4+2', 'Bb3+5 D4-12 F4-4');

  expect(listNoteLabels()).toEqual([
    'B flat 3, before 5 cents flat, after 5 cents sharp, no closer',
    'D4, before 14 cents sharp, after 2 cents sharp, 12 cents closer',
    'F4, before on target, after 6 cents flat, 6 cents further off',
  ]);
});

test('the summary has the change in the worst deviation', async () => {
  await compareChords('Bb3 D4 F4+2', 'Bb3 D4-12 F4-4');

  expect(
    screen.getByText('8¢ closer · 1 of 3 notes improved'),
  ).toBeOnTheScreen();
});

test('unmatched notes are shown as such', async () => {
  await compareChords('A3', 'A4');

  expect(listNoteLabels()).toEqual([
    'A3, before on target, only before',
    'A4, after on target, only after',
  ]);
});

test('differing reference pitches are pointed out', async () => {
  await compareChords('A4', 'A4', 440);

  expect(
    screen.getByText('Before is measured from 442 Hz and after from 440 Hz.'),
  ).toBeOnTheScreen();
});

test('Compare needs two snapshots', async () => {
  await openSnapshotList(buildSnapshots(1));

  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

test('a third selection replaces the first', async () => {
  const app = await openSnapshotList(buildSnapshots(3));

  await selectRows(app, 0, 1, 2);

  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual(
    getRows().slice(1),
  );
});

test('going back ends the selection and stays on the list', async () => {
  const app = await openSnapshotList(buildSnapshots(2));
  await selectRows(app, 0);

  await pressButton(app, 'Back');

  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(getRows()).toHaveLength(2);
});
