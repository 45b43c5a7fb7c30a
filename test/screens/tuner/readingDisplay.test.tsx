import { fireEvent, screen, within } from '@testing-library/react-native';
import { parseTones } from '../../../dev/signals/parseTones';
import { amplifySignal, createWhiteNoise } from '../../../dev/signals/Signal';
import { synthesizeChord } from '../../../dev/signals/synthesizeChord';
import { MAX_SNAPSHOT_COUNT } from '../../../domain/Snapshot';
import { darkTheme } from '../../../theme';
import { buildSnapshots } from '../../fixtures/snapshots';
import { createStorage } from '../../services/persistence/launchStore';
import { renderApp } from '../../support/renderApp';
import {
  getBars,
  getButton,
  getChordName,
  pressButton,
} from '../../support/appQueries';

test('disables Snapshot while no note is held', async () => {
  await renderApp();

  expect(getButton('Snapshot')).toBeDisabled();
});

test('noise moves the level meter and leaves the empty state', async () => {
  const app = await renderApp();

  await app.playSignal(createWhiteNoise(1000, -40));

  expect(screen.getByTestId('level-meter').props.d).not.toBe('');
  expect(screen.getByText('Play and hold a note')).toBeOnTheScreen();
});

test('an unmatched set has bars and no chord name', async () => {
  const app = await renderApp();

  await app.playChord('C4 D4 E4 G4');

  expect(getBars()).toHaveLength(4);
  expect(getChordName()).toHaveTextContent('—');
});

test('fromEqual changes and labels the number, and keeps its colour', async () => {
  const app = await renderApp({ settings: { displayMode: 'fromEqual' } });

  await app.playChord('C4 E4-14 G4');

  const bar = within(getBars()[1]);
  expect(bar.getByText('−14¢')).toHaveStyle({ color: darkTheme.colors.green });
  expect(bar.getByText('from equal')).toBeOnTheScreen();
});

test('shows every bar in the two-column layout', async () => {
  const app = await renderApp({ window: { width: 844, height: 390 } });

  await app.playChord('C4 E4 G4');

  expect(getBars()).toHaveLength(3);
});

describe('the hint line', () => {
  test('reports group drift', async () => {
    const app = await renderApp();

    await app.playChord('C4+12 E4-1.7 G4+14');

    expect(screen.getByText('Whole group sharp ≈ +12¢')).toBeOnTheScreen();
  });

  test('reports clipping', async () => {
    const app = await renderApp();
    const signal = synthesizeChord(parseTones('A4'), { durationMs: 1000 });

    await app.playSignal(amplifySignal(signal, 30));

    expect(screen.getByText(/^Too loud/)).toBeOnTheScreen();
  });

  test('reports a glide, and the bars are dimmed', async () => {
    const app = await renderApp();
    const getCents = (timeMs: number) =>
      -20 + Math.max(0, timeMs - 2000) * 0.08;

    await app.playSignal(
      synthesizeChord([{ midi: 69, cents: getCents }], { durationMs: 2600 }),
    );

    expect(screen.getByText('Hold notes steady')).toBeOnTheScreen();
    expect(screen.getByTestId('bar-list')).toHaveStyle({ opacity: 0.55 });
  });
});

describe('at the snapshot limit', () => {
  async function saveAtLimit() {
    const snapshots = buildSnapshots(MAX_SNAPSHOT_COUNT);
    const app = await renderApp({ storage: createStorage({ snapshots }) });
    await app.playChord('A4');
    await pressButton(app, 'Snapshot');
    return app;
  }

  test('the dialog opens the list', async () => {
    const app = await saveAtLimit();

    await pressButton(app, 'Delete old ones');

    expect(
      screen.getByRole('heading', { name: 'Snapshots' }),
    ).toBeOnTheScreen();
  });

  test('the dialog can be dismissed', async () => {
    await saveAtLimit();

    fireEvent.press(getButton('Not now'));

    expect(screen.queryByText('Snapshots are full')).toBeNull();
  });
});
