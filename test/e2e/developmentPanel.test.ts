import path from 'node:path';
import { setUpBrowser } from './setUpBrowser';

const openPreview = setUpBrowser();

/** Opens the address that `npm run dev` prints. */
async function openDefaultPage(width: number, height: number) {
  const { page } = await openPreview({ isFirstLaunch: true });
  await page.setViewportSize({ width, height });
  await page.goto(process.env.PREVIEW_URL!);
  return page;
}

test('tunes a bundled chord in the phone frame after one press', async () => {
  const page = await openDefaultPage(1440, 900);
  const app = page.frameLocator('iframe');

  await app.getByRole('button', { name: 'Allow microphone' }).click();

  const chordName = app.getByRole('heading', { name: 'B flat major' });
  expect(await chordName.textContent()).toBe('B♭ Major');
});

test('keeps the panel below the app in a phone-sized window', async () => {
  const page = await openDefaultPage(390, 844);
  await page.getByText('Instruments').waitFor();

  expect(await page.locator('#app').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
  expect(await page.locator('#panel').boundingBox()).toMatchObject({ y: 844 });
});

test('plays a WAV file that is chosen in the panel', async () => {
  const { app, page } = await openPreview();

  await page
    .getByLabel('Open a WAV file')
    .setInputFiles(
      path.resolve(__dirname, '../../dev/samples/strings-sharp.wav'),
    );

  const chordName = app.getByRole('heading', { name: 'D minor', exact: true });
  expect(await chordName.textContent()).toBe('Dm');
});

test('names a chosen file that is not audio', async () => {
  const { page } = await openPreview();

  await page.getByLabel('Open a WAV file').setInputFiles({
    name: 'notes.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from('Not audio'),
  });

  const alert = page.locator('#panel').getByRole('alert');
  expect(await alert.textContent()).toMatch(/^notes\.wav: /);
});
