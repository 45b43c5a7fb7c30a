import { screen } from '@testing-library/react-native';
import type { Settings } from '../../../domain/Settings';
import { dependencies, version } from '../../../package.json';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/appQueries';

/** Runs at installation and is not part of the app. */
const INSTALLATION_DEPENDENCY = 'patch-package';

async function openGuide(settings: Partial<Settings> = {}) {
  const app = await renderApp({ settings });
  await pressButton(app, /Settings/);
  await pressButton(app, 'Guide');
  return app;
}

test('the table of targets follows the seventh setting', async () => {
  await openGuide({ seventhTarget: 'harmonic' });

  expect(screen.getByLabelText('Minor 7th, minus 31 cents')).toBeOnTheScreen();
});

test('states that nothing leaves the device', async () => {
  await openGuide();

  expect(screen.getByText('Nothing leaves this device')).toBeOnTheScreen();
});

test('shows the version of package.json', async () => {
  await openGuide();

  expect(screen.getByText(`PureThird ${version}`)).toBeOnTheScreen();
});

test('the licences credit every dependency that ships', async () => {
  const app = await openGuide();

  await pressButton(app, 'Show licences');

  const uncreditedNames = Object.keys(dependencies).filter(
    name => !screen.queryByText(new RegExp(`(^|, )${name}(,|$)`)),
  );
  expect(uncreditedNames).toEqual([INSTALLATION_DEPENDENCY]);
});
