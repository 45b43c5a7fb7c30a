import { appendBounded } from '../appendBounded';
import {
  estimatePitch,
  getMeanCents,
  type PitchEstimate,
  type WeightedCents,
} from './estimatePitch';
import type { PartialPeak } from './partialPeaks';

/** With the FFT window, this spans more than a vibrato cycle. More frames only add delay. */
export const POOLED_FRAME_COUNT = 3;

/** Stand for "no rival" on the logarithmic scales below. */
const MAX_RIVAL_HARMONIC = 20;
const MAX_RIVAL_DISTANCE_HZ = 40;

const MAX_PROMINENCE_DB = 45;
const MAX_SHARPNESS = 1.6;

/** Returns the logarithm of the factor by which a partial's weight is corrected. */
export type PartialScorer = (
  features: number[],
  partial: PartialPeak,
) => number;

/** What tells a trustworthy partial from noise, a sideband or another player's. A change needs `npm run calibrate`. */
function getPartialFeatures(
  partial: PartialPeak,
  maxWeight: number,
  roughPitch: PitchEstimate,
): number[] {
  const { peak } = partial;
  return [
    Math.log(partial.weight / maxWeight),
    Math.log(partial.ownership),
    Math.log(partial.harmonic),
    Math.log(peak.frequencyHz),
    Math.min(MAX_PROMINENCE_DB, peak.prominenceDb),
    Math.min(MAX_SHARPNESS, peak.sharpness),
    Math.log(Math.min(MAX_RIVAL_HARMONIC, partial.rivalHarmonic)),
    Math.log(1 + Math.min(MAX_RIVAL_DISTANCE_HZ, partial.rivalDistanceHz)),
    Math.log(3 + Math.abs(partial.cents - roughPitch.cents)),
    Math.log(1 + roughPitch.spreadCents),
  ];
}

/** Five times as fast as `flat` on Hermes. */
function concatenateLists<Item>(lists: readonly Item[][]): Item[] {
  return ([] as Item[]).concat(...lists);
}

/** Combines one note's partials over the last few frames into one pitch. */
export class PartialPool {
  private readonly partialLists: PartialPeak[][] = [];
  private readonly correctedLists: WeightedCents[][] = [];

  constructor(private readonly scorePartial: PartialScorer) {}

  /**
   * Adds a frame, and returns the pooled deviation in cents.
   *
   * @param partials At least one.
   */
  addFrame(partials: PartialPeak[]): number {
    appendBounded(this.partialLists, partials, POOLED_FRAME_COUNT);
    const roughPitch = estimatePitch(concatenateLists(this.partialLists));
    const maxWeight = Math.max(...partials.map(({ weight }) => weight));
    const correctedPartials = partials.map(partial => {
      const features = getPartialFeatures(partial, maxWeight, roughPitch);
      return {
        cents: partial.cents,
        weight: partial.weight * Math.exp(this.scorePartial(features, partial)),
      };
    });
    appendBounded(this.correctedLists, correctedPartials, POOLED_FRAME_COUNT);
    return getMeanCents(concatenateLists(this.correctedLists));
  }
}
