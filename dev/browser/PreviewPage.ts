import type { Browser, CDPSession, Locator, Page } from 'playwright-core';
import type { Settings } from '../../domain/Settings';
import {
  PERMISSION_STORAGE_KEY,
  type DeviceEvent,
  type Fault,
} from './PreviewControls';
import { WINDOW_SIZES, type WindowSizeName } from './windowSizes';

export interface PreviewPageOptions {
  /** Default: `phone`. */
  sizeName?: WindowSizeName;
  /** Default: `none`, so that only `playInput` delivers audio. */
  inputId?: string;
  faults?: Fault[];
  /** Starts before the permission prompt. Default: the Tuner opens. */
  isFirstLaunch?: boolean;
  settings?: Partial<Settings>;
  /** Further stored text, by key. */
  storedItems?: Record<string, string>;
  deviceScaleFactor?: number;
}

/** The first load bundles the dependencies, which is slow on a small machine. */
const TIMEOUT_MS = 90_000;
/** Long enough to fill the model's 2 s window and for the reading to settle. */
const DEFAULT_PLAY_DURATION_MS = 2500;
/** Toasts and Undo end on timers of at least a second, and nothing that draws uses one. */
const DISABLE_LONG_TIMERS_SCRIPT = `{
  const startTimer = setTimeout;
  setTimeout = (callback, delayMs, ...values) =>
    delayMs >= 1000 ? 0 : startTimer(callback, delayMs, ...values);
}`;

/** The frameless preview in a touch-screen browser context of its own. */
export class PreviewPage {
  /** Console errors, console warnings and uncaught exceptions. */
  readonly consoleProblems: string[] = [];
  readonly requestUrls: string[] = [];
  /** The app and its dialogs, without the development panel. */
  readonly app: Locator;

  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {
    this.app = page.locator('body > :not(#panel)');
    page.setDefaultTimeout(TIMEOUT_MS);
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.consoleProblems.push(message.text());
      }
    });
    page.on('pageerror', error => this.consoleProblems.push(String(error)));
    page
      .context()
      .on('request', request => this.requestUrls.push(request.url()));
  }

  static async open(
    browser: Browser,
    serverUrl: string,
    options: PreviewPageOptions = {},
  ): Promise<PreviewPage> {
    const { sizeName = 'phone', inputId = 'none', faults = [] } = options;
    const url = new URL(serverUrl);
    url.searchParams.set('frame', 'none');
    url.searchParams.set('input', inputId);
    faults.forEach(fault => url.searchParams.append('fault', fault));

    const page = await browser.newPage({
      deviceScaleFactor: options.deviceScaleFactor,
      hasTouch: true,
      storageState: {
        cookies: [],
        origins: [
          { origin: url.origin, localStorage: createStorageEntries(options) },
        ],
      },
    });
    const previewPage = new PreviewPage(
      page,
      await page.context().newCDPSession(page),
    );
    await previewPage.setWindowSize(sizeName);
    await page.goto(url.href);
    await previewPage.waitForLaunch();
    return previewPage;
  }

  async setWindowSize(sizeName: WindowSizeName): Promise<void> {
    const { width, height, insets } = WINDOW_SIZES[sizeName];
    await this.page.setViewportSize({ width, height });
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Finds visible text. Screens below the top of the stack stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.app.getByText(text).filter({ visible: true }).first();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).waitFor();
  }

  getButton(name: string | RegExp): Locator {
    return this.app.getByRole('button', { name, exact: true }).first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** @param label Matches the bar's or row's accessibility label. */
  getItem(testId: 'tuner-bar' | 'snapshot-row', label: RegExp): Locator {
    return this.app
      .getByTestId(testId)
      .and(this.page.getByLabel(label))
      .filter({ visible: true })
      .first();
  }

  /** Drags one finger from the element's centre to the left, in real touch events. */
  async swipeLeft(element: Locator, distance: number): Promise<void> {
    const stepCount = 10;
    await element.hover();
    const box = await element.boundingBox();
    if (box === null) {
      throw new Error(`Cannot swipe ${element}: it is not visible.`);
    }
    for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
      const x = box.x + box.width / 2 - (distance * stepIndex) / stepCount;
      await this.session.send('Input.dispatchTouchEvent', {
        type: stepIndex === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y: box.y + box.height / 2 }],
      });
    }
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  playInput(
    inputId: string,
    durationMs = DEFAULT_PLAY_DURATION_MS,
  ): Promise<void> {
    return this.page.evaluate(
      input => preview.playInput(input.inputId, input.durationMs),
      { inputId, durationMs },
    );
  }

  /** Keeps toasts on screen and deletions undoable until the next restart. */
  async disableLongTimers(): Promise<void> {
    await this.page.evaluate(DISABLE_LONG_TIMERS_SCRIPT);
  }

  triggerEvent(event: DeviceEvent): Promise<void> {
    return this.page.evaluate(name => preview.triggerEvent(name), event);
  }

  private async waitForLaunch(): Promise<void> {
    await this.app.getByRole('button').first().waitFor();
  }
}

function createStorageEntries({
  isFirstLaunch = false,
  settings = {},
  storedItems = {},
}: PreviewPageOptions): { name: string; value: string }[] {
  const micPermission = isFirstLaunch ? 'unknown' : 'granted';
  const items = {
    [PERMISSION_STORAGE_KEY]: isFirstLaunch ? 'denied' : 'granted',
    settings: JSON.stringify({ micPermission, ...settings }),
    ...storedItems,
  };
  return Object.entries(items).map(([name, value]) => ({ name, value }));
}
