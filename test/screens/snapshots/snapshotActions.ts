import { fireEvent } from '@testing-library/react-native';
import type { Snapshot } from '../../../domain/Snapshot';
import { createStorage } from '../../services/persistence/launchStore';
import { getRows, pressButton } from '../../support/appQueries';
import { renderApp, type RenderAppOptions } from '../../support/renderApp';

/** Deletes as a screen reader does. Swiping needs layout, so the browser tests cover it. */
export function deleteRow(rowIndex: number) {
  fireEvent(getRows()[rowIndex], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

export async function openSnapshotList(
  snapshots: unknown[],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    storage: createStorage({ snapshots }),
    ...options,
  });
  await pressButton(app, 'Snapshots');
  return app;
}

export async function openSnapshotDetail(
  snapshot: Snapshot,
  options: RenderAppOptions = {},
) {
  const app = await openSnapshotList([snapshot], options);
  fireEvent.press(getRows()[0]);
  return app;
}
