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

/** Repeated in proportion to each kind's share of the examples. */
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
  return EXAMPLE_FACTORIES[exampleIndex % EXAMPLE_FACTORIES.length](
    random,
    corpus,
  );
}
