import {
  getBarListLayout,
  getScreenLayout,
} from '../../../screens/tuner/tunerLayout';

const PLAIN_CONTENT = { hasSelection: false, hasCentsLabels: false };

test.each([
  { width: 360, height: 640, isTwoColumn: false },
  { width: 430, height: 932, isTwoColumn: false },
  { width: 640, height: 360, isTwoColumn: true },
  { width: 820, height: 1180, isTwoColumn: true },
  { width: 390, height: 380, isTwoColumn: false },
])(
  'isTwoColumn is $isTwoColumn at $width × $height',
  ({ isTwoColumn, ...size }) => {
    expect(getScreenLayout(size).isTwoColumn).toBe(isTwoColumn);
  },
);

test.each([
  { barCount: 3, height: 400, barLayout: 'expanded' },
  { barCount: 6, height: 400, barLayout: 'compact' },
  { barCount: 3, height: 250, barLayout: 'compact' },
])(
  '$barCount bars in $height dp are $barLayout',
  ({ barCount, height, barLayout }) => {
    expect(
      getBarListLayout({ width: 328, height }, barCount, PLAIN_CONTENT)
        .barLayout,
    ).toBe(barLayout);
  },
);

test('drops the legend before it shrinks the bars', () => {
  expect(
    getBarListLayout({ width: 328, height: 400 }, 4, PLAIN_CONTENT).hasLegend,
  ).toBe(false);
});
