import { formatCents } from '../../formatters/formatCents';
import { createSnapshot } from '../../services/createSnapshot';
import { buildReading, buildSnapshot } from '../fixtures/snapshots';

const UNMEASURED = { freqHz: null, centsFromEqual: null, offTarget: null };

test('worstOffTarget is the signed value of the largest magnitude', () => {
  expect(buildSnapshot('id', 'A3+9 A4-12').worstOffTarget).toBeCloseTo(-12, 1);
});

test('an unmeasured note is left out', () => {
  const reading = buildReading('Bb3 D4 F4');
  Object.assign(reading.notes[1], UNMEASURED);

  const { notes } = createSnapshot(reading, 'id', new Date());

  expect(notes.map(note => note.midi)).toEqual([58, 65]);
});

test('a reading without a measured note gives no snapshot', () => {
  const reading = buildReading('A4');
  Object.assign(reading.notes[0], UNMEASURED);

  expect(createSnapshot(reading, 'id', new Date())).toBeNull();
});

test('floats are stored with two decimals', () => {
  expect(buildSnapshot('id', 'Bb3').notes[0].freqHz).toBe(234.14);
});

test('a value just under a rounding boundary is shown as it was on the Tuner', () => {
  expect(formatCents(buildSnapshot('id', 'A4+3.497').worstOffTarget)).toBe(
    '+3¢',
  );
});
