import path from 'node:path';
import { setUpBrowser } from './setUpBrowser';

const openPreview = setUpBrowser(
  path.resolve(__dirname, '../../dev/samples/woodwinds.wav'),
);

test('names the chord that the live microphone hears', async () => {
  const preview = await openPreview({
    isFirstLaunch: true,
    inputId: 'microphone',
  });

  await preview.pressButton('Allow microphone');

  const chordName = preview.app.getByRole('heading', { name: 'F seventh' });
  expect(await chordName.textContent()).toBe('F7');
});
