import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../../dev/browser/launchChromium';
import { startPreviewServer } from '../../dev/browser/startPreviewServer';
import {
  WINDOW_SIZES,
  type WindowSizeName,
} from '../../dev/browser/windowSizes';
import { runCommand } from '../../dev/node/commandLine';
import {
  captureState,
  THEME_NAMES,
  type CaptureContext,
  type Variant,
} from './captureState';
import { REHEARSAL_STATES } from './rehearsalStates';
import type { ScreenState } from './ScreenState';
import { SETTINGS_STATES } from './settingsStates';
import { SNAPSHOT_STATES } from './snapshotStates';
import { LAUNCH_STATES, TUNER_STATES } from './tunerStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const SIZE_NAMES = Object.keys(WINDOW_SIZES) as WindowSizeName[];
const STATES = [
  ...LAUNCH_STATES,
  ...TUNER_STATES,
  ...REHEARSAL_STATES,
  ...SETTINGS_STATES,
  ...SNAPSHOT_STATES,
];
const PAGE_COUNT = Math.min(availableParallelism(), 4);

/** Returns the names that contain one of the filters, or every name if there is no filter. */
function filterNames<Name extends string>(
  optionName: string,
  names: readonly Name[],
  filters: string[] = [''],
): Name[] {
  const unknownFilter = filters.find(
    filter => !names.some(name => name.includes(filter)),
  );
  if (unknownFilter !== undefined) {
    throw new Error(
      `--${optionName} "${unknownFilter}" matches none of: ${names.join(', ')}.`,
    );
  }
  return names.filter(name => filters.some(filter => name.includes(filter)));
}

/** Prints one line for the state, and sets a failing exit status if it was not reached. */
async function captureAndReport(
  state: ScreenState,
  variants: Variant[],
  context: CaptureContext,
): Promise<void> {
  try {
    await captureState(state, variants, context);
    console.log(state.name);
  } catch (error) {
    console.error(`${state.name} failed: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

runCommand('screenshots', async () => {
  const { values } = parseArgs({
    options: {
      state: { type: 'string', multiple: true },
      size: { type: 'string', multiple: true },
      theme: { type: 'string', multiple: true },
      retina: { type: 'boolean' },
    },
  });
  const stateNames = filterNames(
    'state',
    STATES.map(({ name }) => name),
    values.state,
  );
  const pendingStates = STATES.filter(({ name }) => stateNames.includes(name));
  const variants = filterNames('size', SIZE_NAMES, values.size).flatMap(
    sizeName =>
      filterNames('theme', THEME_NAMES, values.theme).map(themeName => ({
        sizeName,
        themeName,
      })),
  );

  const browser = await launchChromium();
  const server = await startPreviewServer();
  const context = {
    browser,
    serverUrl: server.url,
    outputDirectory: OUTPUT_DIRECTORY,
    deviceScaleFactor: values.retina ? 2 : 1,
  };
  const stateIterator = pendingStates.values();
  await Promise.all(
    Array.from({ length: PAGE_COUNT }, async () => {
      for (const state of stateIterator) {
        await captureAndReport(state, variants, context);
      }
    }),
  );
  await Promise.all([browser.close(), server.close()]);
  console.log(`Saved in ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
});
