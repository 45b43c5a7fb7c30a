import path from 'node:path';
import type { Browser } from 'playwright-core';
import { PreviewPage } from '../../dev/browser/PreviewPage';
import type { WindowSizeName } from '../../dev/browser/windowSizes';
import type { ScreenState } from './ScreenState';

export const THEME_NAMES = ['dark', 'light'] as const;

export interface Variant {
  sizeName: WindowSizeName;
  themeName: (typeof THEME_NAMES)[number];
}

export interface CaptureContext {
  browser: Browser;
  serverUrl: string;
  outputDirectory: string;
  deviceScaleFactor: number;
}

/** Covers the toast's and the needle's animations. */
const ANIMATION_TIME_MS = 300;
/** A resize takes several frames, because each measured size changes the next layout. */
const WAIT_FOR_LAYOUT_SCRIPT = `(async () => {
  for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
    await new Promise(requestAnimationFrame);
  }
})()`;
const EXPECTED_TEXT_TIMEOUT_MS = 15_000;

/** Saves one picture of the state for each variant. */
export async function captureState(
  state: ScreenState,
  variants: Variant[],
  { browser, serverUrl, outputDirectory, deviceScaleFactor }: CaptureContext,
): Promise<void> {
  // The system appearance lets one launch show both themes.
  const preview = await PreviewPage.open(browser, serverUrl, {
    ...state.options,
    settings: { ...state.options?.settings, appearance: 'system' },
    sizeName: variants[0].sizeName,
    deviceScaleFactor,
  });
  const { page } = preview;
  try {
    if (state.isTransient) {
      await preview.disableLongTimers();
    }
    await state.prepare?.(preview);
    for (const { sizeName, themeName } of variants) {
      await page.emulateMedia({ colorScheme: themeName });
      await preview.setWindowSize(sizeName);
      await page.evaluate(WAIT_FOR_LAYOUT_SCRIPT);
      await page.waitForTimeout(ANIMATION_TIME_MS);
      await preview
        .getText(state.expectedText)
        .scrollIntoViewIfNeeded({ timeout: EXPECTED_TEXT_TIMEOUT_MS });
      // Centring an element also scrolls the page towards the development panel.
      await page.evaluate('scrollTo(0, 0)');
      await page.screenshot({
        path: path.join(
          outputDirectory,
          `${state.name}.${sizeName}.${themeName}.png`,
        ),
      });
    }
  } finally {
    await page.close();
  }
}
