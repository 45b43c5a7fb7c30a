import { fireEvent, screen } from '@testing-library/react-native';
import { getRows, pressButton } from '../support/appQueries';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { swipeRowLeft } from './swipeRowLeft';

async function saveTriadAndOpenList(app: RenderedApp) {
  await app.playChord('Bb3 D4 F4');
  await pressButton(app, 'Snapshot');
  await pressButton(app, 'Snapshots');
}

async function restartAndOpenList(app: RenderedApp) {
  await pressButton(await app.restartApp(), 'Snapshots');
}

async function swipeToDelete(app: RenderedApp) {
  swipeRowLeft();
  await pressButton(app, 'Delete');
}

test('check 10: a saved chord is listed, and its label persists after a restart', async () => {
  const app = await renderApp();

  await saveTriadAndOpenList(app);
  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveTextContent(/B♭ Major.*A4 = 442/);

  fireEvent.press(getRows()[0]);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Tuning A');
  await restartAndOpenList(app);
  expect(getRows()[0]).toHaveTextContent(/Tuning A/);
});

test('check 11: Undo restores a swiped snapshot, and a deletion is permanent after 6 s', async () => {
  const app = await renderApp();
  await saveTriadAndOpenList(app);

  await swipeToDelete(app);
  expect(getRows()).toHaveLength(0);
  await pressButton(app, 'Undo');
  expect(getRows()).toHaveLength(1);

  await swipeToDelete(app);
  await app.advanceTime(6000);
  await restartAndOpenList(app);
  expect(screen.getByText(/^No snapshots yet/)).toBeOnTheScreen();
});
