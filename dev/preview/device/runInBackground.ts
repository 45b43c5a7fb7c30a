/**
 * Sends the app to the background for the duration of the action.
 * react-native-web derives AppState from the page's visibility.
 */
export function runInBackground(action: () => void = () => {}): void {
  Object.defineProperty(document, 'visibilityState', {
    value: 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  action();
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}
