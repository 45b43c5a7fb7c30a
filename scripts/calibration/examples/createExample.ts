import { Random } from '../Random';
import {
  createCorpusDoubling,
  createCorpusVariant,
  type Corpus,
} from './corpusExamples';
import type { Example } from './Example';
import { createNoiseExample } from './noiseExamples';
import {
  createSoundFontExample,
  createSyntheticExample,
} from './scoreExamples';

type ExampleFactory = (random: Random, corpus: Corpus) => Example;

export const EXAMPLE_COUNT = 14000;
/** The examples beyond these are dense chords of real players, where most errors occur. */
const VARIED_EXAMPLE_COUNT = 10000;
const MAX_ADDED_NOTE_COUNT = 3;

/** Repeated in proportion to each kind's share of the varied examples. */
const EXAMPLE_FACTORIES: ExampleFactory[] = [
  ...Array(5).fill(createCorpusVariant),
  ...Array(2).fill(createCorpusDoubling),
  ...Array(6).fill(createSoundFontExample),
  ...Array(6).fill(createSyntheticExample),
  ...Array(2).fill(createNoiseExample),
];

/** The result depends only on exampleIndex and the corpus, so processes can share the work. */
export function createExample(exampleIndex: number, corpus: Corpus): Example {
  const random = new Random(exampleIndex * 7919 + 1);
  if (exampleIndex >= VARIED_EXAMPLE_COUNT) {
    return createCorpusDoubling(random, corpus, MAX_ADDED_NOTE_COUNT);
  }
  return EXAMPLE_FACTORIES[exampleIndex % EXAMPLE_FACTORIES.length](
    random,
    corpus,
  );
}
