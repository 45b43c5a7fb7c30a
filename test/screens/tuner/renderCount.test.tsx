import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { getSampleCount } from '../../../dev/signals/Signal';
import { createChordStream } from '../../../dev/signals/synthesizeChord';
import type { Settings } from '../../../domain/Settings';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/appQueries';

const LIVE_COMPONENT_NAMES = ['LevelMeter', 'HeatMap', 'PlotLines', 'LiveBar'];
const SETTLING_MS = 3000;

/** Names the live component that contains instance, or else instance itself. */
function getRegionName(instance: ReactTestInstance) {
  const getName = ({ type }: ReactTestInstance) =>
    typeof type === 'string' ? type : type.name;
  for (
    let node: ReactTestInstance | null = instance;
    node;
    node = node.parent
  ) {
    if (LIVE_COMPONENT_NAMES.includes(getName(node))) {
      return `${getName(node)} ${node.props.midi ?? ''}`.trim();
    }
  }
  return getName(instance);
}

/** A render creates new props objects for the elements that it returns, which reveals it. */
async function listRenderedRegions(action: () => Promise<void>) {
  const listInstances = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(
    listInstances().map(instance => instance.props),
  );
  await action();
  const renderedInstances = listInstances().filter(
    instance => !previousProps.has(instance.props),
  );
  return [...new Set(renderedInstances.map(getRegionName))].sort();
}

/** Plays a C major triad until it has settled. `playMore` continues it with the third moved by thirdShiftCents. */
async function holdChord(
  settings: Partial<Settings> = {},
  thirdShiftCents = 0,
) {
  const app = await renderApp({ settings });
  const stream = createChordStream([
    { midi: 60 },
    { midi: 64, cents: timeMs => (timeMs > SETTLING_MS ? thirdShiftCents : 0) },
    { midi: 67 },
  ]);
  const playMore = (durationMs = 1000) =>
    app.playSignal({
      samples: stream.readSamples(
        getSampleCount(durationMs, stream.sampleRateHz),
      ),
      sampleRateHz: stream.sampleRateHz,
    });
  await playMore(SETTLING_MS);
  return { app, playMore };
}

/** The level of a chord beats, so its meter may or may not change. */
function omitLevelMeter(regionNames: string[]) {
  return regionNames.filter(name => name !== 'LevelMeter');
}

test('silence renders nothing', async () => {
  const app = await renderApp();

  expect(await listRenderedRegions(() => app.playSilence(1000))).toEqual([]);
});

test('a steady chord renders no bar', async () => {
  const { playMore } = await holdChord();

  expect(omitLevelMeter(await listRenderedRegions(playMore))).toEqual([]);
});

test('a moving note renders only its own bar', async () => {
  const { playMore } = await holdChord({}, -8);

  expect(omitLevelMeter(await listRenderedRegions(playMore))).toEqual([
    'LiveBar 64',
  ]);
});

test('the spectrum panel renders only its heat map', async () => {
  const { playMore } = await holdChord({ showSpectrum: true });

  expect(omitLevelMeter(await listRenderedRegions(playMore))).toEqual([
    'HeatMap',
  ]);
});

test("the selected note's panel renders only its plot", async () => {
  const { app, playMore } = await holdChord();
  await pressButton(app, /^E4/);

  expect(omitLevelMeter(await listRenderedRegions(playMore))).toEqual([
    'PlotLines',
  ]);
});

describe('while another screen is on top', () => {
  async function openSettings() {
    const { app } = await holdChord({ showSpectrum: true });
    await pressButton(app, 'A4 = 442, Settings');
    await app.advanceTime(1000);
    return app;
  }

  test('a new chord renders nothing', async () => {
    const app = await openSettings();

    expect(await listRenderedRegions(() => app.playChord('D4 F4 A4'))).toEqual(
      [],
    );
  });

  test('the new chord is shown on return', async () => {
    const app = await openSettings();
    await app.playChord('D4 F4 A4');

    await pressButton(app, 'Back');

    expect(screen.getByTestId('chord-name')).toHaveTextContent('Dm');
  });
});
