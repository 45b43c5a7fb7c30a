import { fireEvent, screen } from '@testing-library/react-native';
import type { RenderedApp } from '../../support/renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(app: RenderedApp, name: string | RegExp) {
  fireEvent.press(getButton(name));
  await app.waitUntilIdle();
}

export function getBars() {
  return screen.queryAllByTestId('tuner-bar');
}

export function getChordName() {
  return screen.getByTestId('chord-name');
}
