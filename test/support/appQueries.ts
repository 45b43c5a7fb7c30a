import { fireEvent, screen } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(app: RenderedApp, name: string | RegExp) {
  fireEvent.press(getButton(name));
  await app.waitUntilIdle();
}

export function getChordName() {
  return screen.getByTestId('chord-name');
}

export function getBars() {
  return screen.queryAllByTestId('tuner-bar');
}

export function getRows() {
  return screen.queryAllByTestId('snapshot-row');
}
