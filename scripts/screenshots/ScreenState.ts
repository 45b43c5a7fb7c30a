import type {
  PreviewPage,
  PreviewPageOptions,
} from '../../dev/browser/PreviewPage';

export interface ScreenState {
  /** The start of each of its file names. */
  name: string;
  options?: PreviewPageOptions;
  /** Takes the launched app to the state. */
  prepare?(preview: PreviewPage): Promise<void>;
  /** Text that shows that the state was reached. It is scrolled into view. */
  expectedText: string | RegExp;
  /** True if a timer ends the state. Such timers are then disabled. */
  isTransient?: boolean;
}
