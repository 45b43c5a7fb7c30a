import { darkTheme, lightTheme } from '../theme';
import type { ColorName } from '../theme';

/** WCAG 2's relative luminance of a #RRGGBB colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'accent',
  'green',
  'amber',
  'red',
  'target',
];

describe.each([
  { name: 'dark', colors: darkTheme.colors },
  { name: 'light', colors: lightTheme.colors },
])('the $name theme', ({ colors }) => {
  test.each<[ColorName, ColorName[]]>([
    ['background', TEXT_COLORS],
    ['surface', TEXT_COLORS],
    ['accent', ['onAccent']],
    ['red', ['onAccent']],
  ])('has a text contrast of at least 4.5 on %s', (background, textColors) => {
    const lowContrastColors = textColors.filter(
      color => getContrastRatio(colors[color], colors[background]) < 4.5,
    );

    expect(lowContrastColors).toEqual([]);
  });
});

test.each(['text', 'accent'] as const)(
  'a toast has a contrast of at least 4.5 with %s',
  color => {
    const { colors } = darkTheme;

    expect(
      getContrastRatio(colors[color], colors.toast),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
