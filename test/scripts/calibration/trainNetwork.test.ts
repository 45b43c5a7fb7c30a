import { evaluateNetwork } from '../../../analysis/network';
import { CONFIDENCE_TASK } from '../../../scripts/calibration/confidenceTask';
import { PITCH_TASK } from '../../../scripts/calibration/pitchTask';
import { Random } from '../../../scripts/calibration/Random';
import { trainNetwork } from '../../../scripts/calibration/trainNetwork';

/** Exclusive or, on features whose scales and offsets differ. */
function createConfidenceSamples() {
  const random = new Random(1);
  return Array.from({ length: 20000 }, () => {
    const features = Float32Array.of(
      random.drawUniform(0, 100),
      random.drawUniform(-0.01, 0.01),
    );
    return { features, isPlayed: features[0] > 50 !== features[1] > 0 };
  });
}

test('the confidence task learns a rule that is not linear', () => {
  const weights = trainNetwork(createConfidenceSamples(), CONFIDENCE_TASK);

  const signs = [
    [25, -0.005],
    [25, 0.005],
    [75, -0.005],
    [75, 0.005],
  ].map(features => Math.sign(evaluateNetwork(weights, features)));
  expect(signs).toEqual([-1, 1, 1, -1]);
});

test('the same samples give the same weights', () => {
  const samples = createConfidenceSamples().slice(0, 1000);

  expect(trainNetwork(samples, CONFIDENCE_TASK)).toEqual(
    trainNetwork(samples, CONFIDENCE_TASK),
  );
});

test('the pitch task learns to trust the accurate partial', () => {
  const random = new Random(1);
  const samples = Array.from({ length: 3000 }, () => ({
    features: Float32Array.of(0, 1),
    errorsCents: Float32Array.of(
      random.drawUniform(-1, 1),
      random.drawUniform(-20, 20),
    ),
    priorWeights: Float32Array.of(1, 1),
  }));

  const weights = trainNetwork(samples, PITCH_TASK);

  expect(
    evaluateNetwork(weights, [0]) - evaluateNetwork(weights, [1]),
  ).toBeGreaterThan(2);
});
