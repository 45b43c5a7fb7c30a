import { screen } from '@testing-library/react-native';
import { darkTheme } from '../../theme';
import { getChordName } from '../support/appQueries';
import { renderApp } from '../support/renderApp';
import { expectCentsWithin, readBars } from './readBars';

const MAJOR_TRIADS = [
  { root: 'B♭3', third: 'D4', fifth: 'F4', chordName: 'B♭ Major' },
  { root: 'F3', third: 'A3', fifth: 'C4', chordName: 'F Major' },
  { root: 'E♭4', third: 'G4', fifth: 'B♭4', chordName: 'E♭ Major' },
  { root: 'C5', third: 'E5', fifth: 'G5', chordName: 'C Major' },
];

describe.each([430, 442, 450])('sines scaled to reference %i', referenceHz => {
  async function playAtReference(notation: string) {
    const app = await renderApp({ settings: { referenceHz } });
    await app.playChord(notation, { referenceHz });
    return app;
  }

  test('check 2: 3 s of silence after a note shows the empty state', async () => {
    const app = await playAtReference('A4');

    await app.playSilence(3000);

    expect(screen.getByText('Play and hold a note')).toBeOnTheScreen();
    expect(getChordName()).toHaveTextContent('—');
  });

  test.each(['A4', 'D3', 'F5'])(
    'check 3: %s is one bar at 0¢ ± 1',
    async name => {
      await playAtReference(name);

      const bars = readBars();
      expect(bars).toMatchObject([{ name }]);
      expectCentsWithin(bars[0].cents, 0, 1);
      expect(getChordName()).toHaveTextContent(name[0]);
    },
  );

  test.each(['A4', 'E♭4'])(
    'check 4: %s raised by 7.9¢ reads about +7.9¢',
    async name => {
      await playAtReference(`${name}+7.9`);

      const bars = readBars();
      expect(bars).toMatchObject([{ name }]);
      expectCentsWithin(bars[0].cents, 7.9, 1);
    },
  );

  test.each(MAJOR_TRIADS)(
    'check 5: the equal-tempered third of $chordName is 14¢ above its target',
    async ({ root, third, fifth, chordName }) => {
      await playAtReference(`${root} ${third} ${fifth}`);

      const bars = readBars();
      expect(getChordName()).toHaveTextContent(chordName);
      expect(bars).toMatchObject([
        { name: root },
        { name: third, targetCents: -14 },
        { name: fifth },
      ]);
      expectCentsWithin(bars[1].cents, 13.7, 1);
    },
  );

  test.each(MAJOR_TRIADS)(
    'check 6: the lowered third of $chordName is green',
    async ({ root, third, fifth }) => {
      await playAtReference(`${root} ${third}-14 ${fifth}`);

      const bars = readBars();
      expect(bars).toMatchObject([
        { name: root },
        { name: third, color: darkTheme.colors.green },
        { name: fifth },
      ]);
      expectCentsWithin(bars[1].cents, 0, 3);
    },
  );

  test.each([
    ['C4 E♭4 G4 B♭4', 'Cm7'],
    ['G3 B♭3 D4 F4', 'Gm7'],
    ['A4 C5 E5 G5', 'Am7'],
  ])('check 9: %s reads "%s"', async (notation, chordName) => {
    await playAtReference(notation);

    expect(getChordName()).toHaveTextContent(chordName);
  });
});
