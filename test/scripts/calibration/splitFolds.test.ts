import {
  splitByClip,
  splitByEnsemble,
} from '../../../scripts/calibration/splitFolds';

const clips = Array.from({ length: 23 }, (_, index) => ({
  file: `${index}.wav`,
  ensemble: ['brass', 'choir', null][index % 3],
}));

test('each clip is in exactly one of five folds', () => {
  const folds = splitByClip(clips);

  expect(folds).toHaveLength(5);
  expect(
    folds
      .flat()
      .map(clip => clip.file)
      .sort(),
  ).toEqual(clips.map(clip => clip.file).sort());
});

test('each ensemble is one fold, and noise clips are in none', () => {
  const ensembleLists = splitByEnsemble(clips).map(fold => [
    ...new Set(fold.map(clip => clip.ensemble)),
  ]);

  expect(ensembleLists).toEqual([['brass'], ['choir']]);
});
