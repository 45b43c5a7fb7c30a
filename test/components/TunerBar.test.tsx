import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { getTunerBarValues } from '../../components/tunerBar/getTunerBarValues';
import { TunerBar } from '../../components/tunerBar/TunerBar';
import type { AppServices } from '../../contexts/AppServices';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { FakeLinearGradient } from '../../dev/fakes/FakeLinearGradient';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { darkTheme } from '../../theme';

const TARGET_CENTS = -13.7;

/** Leaves 200 dp for the scale, which is 2 dp per cent. */
const TRACK_WIDTH = 216;

/** Renders the third of a B♭ major chord. */
function renderBar(offTarget: number | null) {
  const note = {
    midi: 62,
    role: '3',
    targetCents: TARGET_CENTS,
    centsFromEqual: offTarget === null ? null : TARGET_CENTS + offTarget,
    offTarget,
  };
  const values = getTunerBarValues(
    note,
    { rootPitchClass: 10, chordQuality: 'major' },
    DEFAULT_SETTINGS,
  );
  render(
    <ServicesProvider
      services={
        { LinearGradient: FakeLinearGradient } as unknown as AppServices
      }
    >
      <ThemeProvider theme={darkTheme}>
        <TunerBar layout="expanded" {...values} />
      </ThemeProvider>
    </ServicesProvider>,
  );
  fireEvent(screen.getByTestId('target-line'), 'layout', {
    nativeEvent: { layout: { width: TRACK_WIDTH } },
  });
}

beforeEach(() => jest.useFakeTimers());

test('has one label for screen readers', () => {
  renderBar(13.7);

  expect(screen.getByLabelText('D4, third, 14 cents sharp')).toBeOnTheScreen();
});

test.each([
  { offTarget: 3.4, text: '+3¢', color: 'green', icon: 'check-bold' },
  { offTarget: -3.6, text: '−4¢', color: 'amber', icon: 'arrow-up-bold' },
  { offTarget: 10.6, text: '+11¢', color: 'red', icon: 'arrow-down-bold' },
] as const)(
  'shows $offTarget as $text in $color with $icon',
  ({ offTarget, text, color, icon }) => {
    renderBar(offTarget);

    expect(screen.getByText(text)).toHaveStyle({
      color: darkTheme.colors[color],
    });
    expect(screen.UNSAFE_queryAllByProps({ name: icon })).not.toHaveLength(0);
  },
);

test('shows an unmeasured note as a grey dash without a needle', () => {
  renderBar(null);

  expect(screen.getByText('—')).toHaveStyle({
    color: darkTheme.colors.secondaryText,
  });
  expect(screen.queryByTestId('needle')).toBeNull();
});

test('draws the target line at the just target', () => {
  renderBar(0);

  expect(screen.getByTestId('target-line')).toHaveStyle({
    transform: [{ translateX: 2 * TARGET_CENTS }],
  });
});

test('beyond −50¢ the needle stops and the number stays true', () => {
  renderBar(-45);

  expect(screen.getByTestId('needle')).toHaveStyle({
    transform: [{ translateX: -100 }],
  });
  expect(screen.getByText('−45¢')).toBeOnTheScreen();
});
