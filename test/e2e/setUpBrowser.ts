import type { Browser } from 'playwright-core';
import { launchChromium } from '../../dev/browser/launchChromium';
import {
  PreviewPage,
  type PreviewPageOptions,
} from '../../dev/browser/PreviewPage';

const LOCAL_URL_PATTERN = /^(http:\/\/(localhost|127\.0\.0\.1):|blob:|data:)/;

/**
 * Runs Chromium for a test file, and returns a function that opens the preview.
 * A test fails if its page logs an error or a warning, or sends a request beyond localhost.
 */
export function setUpBrowser(microphoneWavPath?: string) {
  let browser: Browser;
  let preview: PreviewPage;

  beforeAll(async () => {
    browser = await launchChromium(microphoneWavPath);
  });

  afterEach(async () => {
    const { consoleProblems, requestUrls } = preview;
    await preview.page.close();

    expect(consoleProblems).toEqual([]);
    expect(requestUrls.filter(url => !LOCAL_URL_PATTERN.test(url))).toEqual([]);
  });

  afterAll(() => browser.close());

  return async function openPreview(options?: PreviewPageOptions) {
    preview = await PreviewPage.open(
      browser,
      process.env.PREVIEW_URL!,
      options,
    );
    return preview;
  };
}

export function readChordName({ app }: PreviewPage) {
  return app.getByTestId('chord-name').filter({ visible: true }).textContent();
}

/** Returns the accessibility label of each visible element with the testId. */
export function readLabels({ app }: PreviewPage, testId: string) {
  return app
    .getByTestId(testId)
    .filter({ visible: true })
    .evaluateAll(elements => elements.map(element => element.ariaLabel));
}
