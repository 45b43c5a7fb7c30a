import type { PreviewPage } from '../../dev/browser/PreviewPage';
import { SNAPSHOT_DATA_FACTORIES } from '../../dev/samples/sampleSnapshots';
import { readLabels, setUpBrowser } from './setUpBrowser';

const openPreview = setUpBrowser();

async function openRehearsalList() {
  const preview = await openPreview({
    storedItems: { snapshots: SNAPSHOT_DATA_FACTORIES.rehearsal() },
  });
  await preview.pressButton('Snapshots');
  return preview;
}

async function swipeToDelete(preview: PreviewPage, rowLabel: RegExp) {
  const row = preview.getItem('snapshot-row', rowLabel);
  await preview.swipeLeft(row, 120);
  await preview.pressButton('Delete');
  await row.waitFor({ state: 'detached' });
}

async function reloadAndReadRows(preview: PreviewPage) {
  await preview.restartApp();
  await preview.pressButton('Snapshots');
  await preview.waitForText('Today');
  return readLabels(preview, 'snapshot-row');
}

test('keeps a saved chord and its label after a reload', async () => {
  const preview = await openPreview();
  await preview.playInput('sine:Bb3 D4 F4');
  await preview.pressButton('Snapshot');
  await preview.pressButton('Snapshots');
  await preview.getItem('snapshot-row', /^B flat major/).click();

  await preview.app
    .getByRole('textbox', { name: 'Label' })
    .pressSequentially('Tuning A');
  await preview.pressButton('Back');

  expect(await reloadAndReadRows(preview)).toEqual([
    expect.stringMatching(/^B flat major, Tuning A, .*A4 = 442, 3 notes/),
  ]);
});

test('restores a swiped snapshot with Undo', async () => {
  const preview = await openRehearsalList();
  await preview.waitForText('Today');
  await preview.disableLongTimers();
  const rowsBefore = await readLabels(preview, 'snapshot-row');
  await swipeToDelete(preview, /Bar 32/);

  await preview.pressButton('Undo');
  await preview.waitForText('Bar 32');

  expect(await readLabels(preview, 'snapshot-row')).toEqual(rowsBefore);
});

test('permanently deletes a swiped snapshot once Undo has expired', async () => {
  const preview = await openRehearsalList();
  await swipeToDelete(preview, /Bar 32/);

  await preview.getButton('Undo').waitFor({ state: 'hidden' });

  const rows = await reloadAndReadRows(preview);
  expect(rows).toHaveLength(6);
  expect(rows).not.toContainEqual(expect.stringContaining('Bar 32'));
});

test('compares two snapshots note by note', async () => {
  const preview = await openRehearsalList();
  await preview.pressButton('Compare');
  await preview.getItem('snapshot-row', /After warm-up/).click();
  await preview.getItem('snapshot-row', /Tuning A/).click();

  await preview.pressButton('Compare 2 snapshots');

  const third = preview.app.getByLabel(/^D4/);
  expect(await third.textContent()).toMatch(/\+14¢.*\+2¢/);
});
