import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import {
  getBars,
  getButton,
  getChordName,
  pressButton,
} from '../../support/appQueries';

/** The group is 7¢ above its targets, and the third 20¢ above its own. */
const SHARP_THIRD_CHORD = 'Bb3+7 D4+6.3 F4+9';
const PURE_THIRD_CHORD = 'Bb3+7 D4-13.7 F4+9';

describe('a clarinettist who selects written E in B♭ major', () => {
  async function selectWrittenE() {
    const app = await renderApp({ settings: { transposition: 'Bb' } });
    await app.playChord(SHARP_THIRD_CHORD);
    await pressButton(app, /^Written E, concert D4/);
    return app;
  }

  function isHistoryEndInToleranceRange() {
    const path: string = screen.getByTestId('pitch-history-line').props.d;
    const endY = Number(path.split(' ').pop());
    const { y, height } = screen.getByTestId('tolerance-range').props;
    return endY >= y && endY <= y + height;
  }

  test('sees the written name beside the concert name', async () => {
    await selectWrittenE();

    expect(within(getBars()[1]).getByText('E')).toBeOnTheScreen();
    expect(within(getBars()[1]).getByText('D4')).toBeOnTheScreen();
  });

  test('sees that the chord name is at concert pitch', async () => {
    await selectWrittenE();

    expect(getChordName()).toHaveTextContent('B♭ Major');
    expect(screen.getByText('Concert pitch')).toBeOnTheScreen();
  });

  test('reads the distance from the group on the bar', async () => {
    await selectWrittenE();

    expect(
      within(getBars()[1]).getByText('You are 13¢ above the group'),
    ).toBeOnTheScreen();
  });

  test('reads it in the panel if the bars are compact', async () => {
    await selectWrittenE();

    fireEvent(screen.getByTestId('bar-area'), 'layout', {
      nativeEvent: { layout: { width: 328, height: 250 } },
    });

    const panel = within(screen.getByTestId('selected-note-panel'));
    expect(panel.getByText('You are 13¢ above the group')).toBeOnTheScreen();
  });

  test('sees the pitch history enter the ±3¢ range on lowering the note', async () => {
    const app = await selectWrittenE();
    expect(isHistoryEndInToleranceRange()).toBe(false);

    await app.playChord(PURE_THIRD_CHORD);

    expect(isHistoryEndInToleranceRange()).toBe(true);
  });

  test('keeps the selection across a rest', async () => {
    const app = await selectWrittenE();

    await app.playSilence(1500);
    await app.playChord(SHARP_THIRD_CHORD);

    expect(getBars()[1]).toBeSelected();
  });

  test('deselects with a second tap', async () => {
    const app = await selectWrittenE();

    await pressButton(app, /^Written E/);

    expect(screen.queryByTestId('selected-note-panel')).toBeNull();
  });

  test('can deselect while the note is absent', async () => {
    const app = await selectWrittenE();
    await app.playSilence(1500);

    await pressButton(app, 'Stop following my note');

    expect(screen.queryByTestId('selected-note-panel')).toBeNull();
  });
});

describe('a singer who locks the root on F and sings A', () => {
  async function singThirdAlone() {
    const app = await renderApp();
    await app.playChord('F4');
    await pressButton(app, /^F4/);
    await pressButton(app, 'Use as root');
    await app.playChord('A4');
    return app;
  }

  test('sees role 3 and target −14', async () => {
    await singThirdAlone();

    expect(within(getBars()[0]).getByText('3')).toBeOnTheScreen();
    expect(within(getBars()[0]).getByText('target −14')).toBeOnTheScreen();
  });

  test('releases the root with one tap', async () => {
    const app = await singThirdAlone();

    await pressButton(app, 'Release root F');

    expect(within(getBars()[0]).getByText('target 0')).toBeOnTheScreen();
  });
});

describe('a conductor after the notes stop', () => {
  async function saveLastChord() {
    const app = await renderApp();
    await app.playChord('Bb3+1 D4 F4-4');
    await app.playChord('Bb3-15 D4-25 F4-20', { durationMs: 300 });
    await app.playSilence(1500);
    await pressButton(app, 'Save');
    return app;
  }

  test('saves the last chord with the values it had while held', async () => {
    const app = await saveLastChord();

    expect(JSON.parse(app.storage.items.get('snapshots')!)).toMatchObject([
      {
        chordName: 'B♭ Major',
        notes: [1, 13.7, -6].map(cents => ({
          offTarget: expect.closeTo(cents, 0),
        })),
      },
    ]);
  });

  test('cannot save it twice', async () => {
    await saveLastChord();

    expect(getButton('Saved')).toBeDisabled();
  });

  test('cannot save it again after a note too brief to replace it', async () => {
    const app = await saveLastChord();

    await app.playChord('A4', { durationMs: 1000 });
    await app.playSilence(1500);

    expect(screen.getByTestId('last-chord')).toHaveTextContent(/B♭ Major/);
    expect(getButton('Saved')).toBeDisabled();
  });

  test('can save a chord that was played while another screen was open', async () => {
    const app = await saveLastChord();
    await pressButton(app, 'Snapshots');
    await app.playChord('C4 E4 G4');
    await app.playSilence(1500);

    await pressButton(app, 'Back');

    expect(getButton('Save')).toBeEnabled();
  });

  test('has the last chord described by a screen reader', async () => {
    await saveLastChord();

    expect(
      screen.getByLabelText(/^Last chord: B flat major\. B flat 3, root/),
    ).toBeOnTheScreen();
  });
});

describe('note names', () => {
  test.each([
    { notation: 'Bb3 D4 F4', expectedName: 'B-Dur' },
    { notation: 'B3 D#4 F#4', expectedName: 'H-Dur' },
  ])(
    'in German, $notation is $expectedName',
    async ({ notation, expectedName }) => {
      const app = await renderApp({ settings: { noteNaming: 'german' } });

      await app.playChord(notation);

      expect(getChordName()).toHaveTextContent(expectedName);
    },
  );

  test('spelled by chord, D major has F♯', async () => {
    const app = await renderApp({ settings: { accidentals: 'byChord' } });

    await app.playChord('D4 F#4 A4');

    expect(getBars()[1]).toHaveTextContent(/^F♯4/);
  });
});

test("the pitch history takes the spectrum's position", async () => {
  const app = await renderApp({ settings: { showSpectrum: true } });
  await app.playChord('A4');

  await pressButton(app, /^A4, root/);

  expect(screen.queryByTestId('spectrum-panel')).toBeNull();
  expect(screen.getByLabelText(/^Pitch history/)).toBeOnTheScreen();
});
