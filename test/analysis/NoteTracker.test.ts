import { NoteTracker } from '../../analysis/NoteTracker';

const A4_PEAKS = [
  { frequencyHz: 442, amplitude: 0.1, prominenceDb: 40, sharpness: 1 },
];

function createTracker() {
  const tracker = new NoteTracker(() => 0);
  return {
    tracker,
    addWindow(
      confidence,
      { sensitivity = 'medium', isSustained = false } = {},
    ) {
      tracker.applyDetections(
        [{ midi: 69, cents: 0, confidence, isSustained }],
        sensitivity,
      );
    },
    /** Returns the notes after the last frame. */
    addFrames(durationMs = 50, peaks = A4_PEAKS) {
      return Array.from({ length: durationMs / 50 }, () =>
        tracker.measureNotes(peaks, 442),
      ).at(-1);
    },
  };
}

function createTrackerWithNote() {
  const harness = createTracker();
  harness.addWindow(0.8);
  harness.addWindow(0.8);
  harness.addFrames(500);
  return harness;
}

describe('a note', () => {
  test('is not shown after 250 ms of activity', () => {
    const { addWindow, addFrames } = createTracker();

    addWindow(1);

    expect(addFrames(250)).toEqual([]);
  });

  test('is shown after two active windows', () => {
    expect(createTrackerWithNote().addFrames()).toMatchObject([
      { midi: 69, freqHz: 442 },
    ]);
  });

  test('is shown after one window if it is certain and has lasted 300 ms in the spectrum', () => {
    const { addWindow, addFrames } = createTracker();

    addWindow(0.99, { isSustained: true });

    expect(addFrames()).toHaveLength(1);
  });

  test('is not shown if an inactive window separates two active ones', () => {
    const { addWindow, addFrames } = createTracker();

    [0.8, 0.1, 0.8].forEach(confidence => addWindow(confidence));

    expect(addFrames()).toEqual([]);
  });

  test.each([
    ['low', 0.59, 0],
    ['low', 0.6, 1],
    ['medium', 0.49, 0],
    ['medium', 0.5, 1],
    ['high', 0.39, 0],
    ['high', 0.4, 1],
  ])(
    'at %s sensitivity and confidence %d has %d bars',
    (sensitivity, confidence, expectedCount) => {
      const { addWindow, addFrames } = createTracker();

      addWindow(confidence, { sensitivity });
      addWindow(confidence, { sensitivity });

      expect(addFrames()).toHaveLength(expectedCount);
    },
  );
});

describe('a shown note', () => {
  test.each([
    [1, 1],
    [2, 0],
  ])('after %d inactive windows has %d bars', (windowCount, expectedCount) => {
    const { addWindow, addFrames } = createTrackerWithNote();

    Array.from({ length: windowCount }, () => addWindow(0));

    expect(addFrames()).toHaveLength(expectedCount);
  });

  test('stays while windows are dropped', () => {
    expect(createTrackerWithNote().addFrames(5000)).toHaveLength(1);
  });

  test('stays just below the threshold', () => {
    const { addWindow, addFrames } = createTrackerWithNote();

    [0.45, 0.45, 0.45].forEach(confidence => addWindow(confidence));

    expect(addFrames()).toHaveLength(1);
  });

  test('has no frequency after 350 ms without a peak', () => {
    expect(createTrackerWithNote().addFrames(350, [])).toMatchObject([
      { midi: 69, freqHz: null },
    ]);
  });

  test('is gone after 400 ms without a peak', () => {
    expect(createTrackerWithNote().addFrames(400, [])).toEqual([]);
  });
});

test('two neighbours that share one peak are one note', () => {
  const { tracker, addFrames } = createTracker();
  const detections = [
    { midi: 69, cents: 47, confidence: 0.7, isSustained: false },
    { midi: 70, cents: -53, confidence: 0.6, isSustained: false },
  ];

  tracker.applyDetections(detections, 'medium');
  tracker.applyDetections(detections, 'medium');

  expect(addFrames()).toMatchObject([{ midi: 69 }]);
});
