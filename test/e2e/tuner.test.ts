import { readChordName, readLabels, setUpBrowser } from './setUpBrowser';

const openPreview = setUpBrowser();

test('shows a bar for each note of an instrument chord', async () => {
  const preview = await openPreview();

  await preview.playInput('brass');

  expect(await readChordName(preview)).toBe('B♭ Major');
  expect(await readLabels(preview, 'tuner-bar')).toEqual([
    expect.stringMatching(/^B flat 3, root/),
    expect.stringMatching(/^D4, third, 1[2-6] cents sharp/),
    expect.stringMatching(/^F4, fifth, [4-8] cents flat/),
  ]);
});

test('listens after access is granted in the system settings', async () => {
  const preview = await openPreview({
    isFirstLaunch: true,
    faults: ['permissionDenial'],
  });
  await preview.pressButton('Allow microphone');

  preview.page.once('dialog', dialog => dialog.accept());
  await preview.pressButton('Open system settings');
  await preview.playInput('sine:A4');

  expect(await readChordName(preview)).toBe('A');
});

test('resumes after an interruption', async () => {
  const preview = await openPreview();
  await preview.playInput('sine:A4');
  await preview.triggerEvent('interruption');
  await preview.waitForText('Another app took the microphone');

  await preview.pressButton('Resume');
  await preview.playInput('sine:C4 Eb4 G4 Bb4');

  expect(await readChordName(preview)).toBe('Cm7');
});

test('keeps a changed reference pitch after a reload', async () => {
  const preview = await openPreview();
  await preview.pressButton(/Settings$/);
  await preview.pressButton('Lower reference pitch');
  await preview.pressButton('Lower reference pitch');

  await preview.restartApp();
  await preview.playInput('sine:A4');

  expect(await readLabels(preview, 'tuner-bar')).toEqual([
    'A4, root, 8 cents sharp',
  ]);
});

test('fits six bars and the spectrum on a 360 × 640 phone without scrolling', async () => {
  const preview = await openPreview({
    sizeName: 'small',
    settings: { showSpectrum: true },
  });

  await preview.playInput('band');

  const lastBar = await preview.app
    .getByTestId('tuner-bar')
    .nth(5)
    .boundingBox();
  const spectrum = await preview.app
    .getByTestId('spectrum-panel')
    .boundingBox();
  expect(lastBar!.y + lastBar!.height).toBeLessThanOrEqual(spectrum!.y);
});
