import type { Clip } from '../evaluation/readManifest';

const FOLD_COUNT = 5;

/** Deals the clips out in turn. The manifest lists them by group, so each fold gets a fifth of each. */
export function splitByClip(clips: readonly Clip[]): Clip[][] {
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) =>
    clips.filter((_clip, clipIndex) => clipIndex % FOLD_COUNT === foldIndex),
  );
}

/** One fold per ensemble. Noise clips have none, and stay in every training set. */
export function splitByEnsemble(clips: readonly Clip[]): Clip[][] {
  const ensembles = new Set(clips.flatMap(clip => clip.ensemble ?? []));
  return [...ensembles].map(ensemble =>
    clips.filter(clip => clip.ensemble === ensemble),
  );
}
