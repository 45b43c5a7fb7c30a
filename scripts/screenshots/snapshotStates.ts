import type {
  PreviewPage,
  PreviewPageOptions,
} from '../../dev/browser/PreviewPage';
import {
  SNAPSHOT_DATA_FACTORIES,
  type SnapshotDataName,
} from '../../dev/samples/sampleSnapshots';
import type { ScreenState } from './ScreenState';

function createOptions(dataName: SnapshotDataName): PreviewPageOptions {
  return { storedItems: { snapshots: SNAPSHOT_DATA_FACTORIES[dataName]() } };
}

const options = createOptions('rehearsal');

function openList(preview: PreviewPage): Promise<void> {
  return preview.pressButton('Snapshots');
}

async function openDetail(
  preview: PreviewPage,
  rowLabel: RegExp,
): Promise<void> {
  await openList(preview);
  await preview.getItem('snapshot-row', rowLabel).click();
}

async function swipeRow(preview: PreviewPage): Promise<void> {
  await openList(preview);
  await preview.swipeLeft(preview.getItem('snapshot-row', /Bar 32/), 120);
}

async function selectRows(
  preview: PreviewPage,
  ...rowLabels: RegExp[]
): Promise<void> {
  await openList(preview);
  await preview.pressButton('Compare');
  for (const rowLabel of rowLabels) {
    await preview.getItem('snapshot-row', rowLabel).click();
  }
}

async function compareRows(
  preview: PreviewPage,
  ...rowLabels: RegExp[]
): Promise<void> {
  await selectRows(preview, ...rowLabels);
  await preview.pressButton('Compare 2 snapshots');
}

export const SNAPSHOT_STATES: ScreenState[] = [
  {
    name: 'snapshots-empty',
    prepare: openList,
    expectedText: 'No snapshots yet',
  },
  {
    name: 'snapshots-by-day',
    options,
    prepare: openList,
    expectedText: 'Today',
  },
  {
    name: 'snapshots-long-label',
    options,
    prepare: openList,
    expectedText: 'Second movement',
  },
  {
    name: 'snapshots-row-swiped',
    options,
    prepare: swipeRow,
    expectedText: 'Bar 32',
  },
  {
    name: 'snapshots-undo',
    options,
    async prepare(preview) {
      await swipeRow(preview);
      await preview.pressButton('Delete');
    },
    expectedText: 'Undo',
    isTransient: true,
  },
  {
    name: 'snapshots-full',
    options: createOptions('full'),
    prepare: openList,
    expectedText: 'The list is full',
  },
  {
    name: 'snapshots-corrupt',
    options: createOptions('corrupt'),
    prepare: openList,
    expectedText: 'Their data is damaged',
  },
  {
    name: 'snapshots-read-failed',
    options: { faults: ['storageRead'] },
    prepare: openList,
    expectedText: 'couldn’t be loaded',
  },
  {
    name: 'detail-empty-fields',
    options,
    prepare: preview => openDetail(preview, /^C minor,/),
    expectedText: /^Label$/,
  },
  {
    name: 'detail-six-notes',
    options,
    prepare: preview => openDetail(preview, /Second movement/),
    expectedText: 'Cm7',
  },
  {
    name: 'detail-full-fields',
    options,
    prepare: preview => openDetail(preview, /Second movement/),
    expectedText: 'Delete snapshot',
  },
  {
    name: 'detail-delete-confirmation',
    options,
    async prepare(preview) {
      await openDetail(preview, /Tuning A/);
      await preview.pressButton('Delete snapshot');
    },
    expectedText: 'Delete this snapshot?',
  },
  {
    name: 'compare-one-selected',
    options,
    prepare: preview => selectRows(preview, /After warm-up/),
    expectedText: 'Select one more',
  },
  {
    name: 'compare-two-selected',
    options,
    prepare: preview => selectRows(preview, /After warm-up/, /Tuning A/),
    expectedText: 'Compare 2 snapshots',
  },
  {
    name: 'compare-same-chord',
    options,
    prepare: preview => compareRows(preview, /After warm-up/, /Tuning A/),
    expectedText: /^Before/,
  },
  {
    name: 'compare-unmatched-notes',
    options,
    prepare: preview => compareRows(preview, /After warm-up/, /Cold hall/),
    expectedText: /^Before/,
  },
];
