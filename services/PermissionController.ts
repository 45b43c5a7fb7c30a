import type { Settings } from '../domain/Settings';
import type {
  MicrophonePermission,
  PermissionStatus,
} from './MicrophonePermission';
import { ObservableState } from './ObservableState';

export interface PermissionState {
  /** `unknown` until a check has ended, and while the first prompt is unanswered. */
  access: Settings['micPermission'];
  /** False once the system has refused to show its prompt. */
  canPrompt: boolean;
}

/** Combines permission checks and prompt results into one state. Every result notifies the subscribers. */
export class PermissionController extends ObservableState<PermissionState> {
  private isPromptOpen = false;
  /** Identifies the latest query, so that an earlier check cannot overwrite its result. */
  private queryCount = 0;

  /** @param isPromptAnswered True if an earlier launch stored a result. */
  constructor(
    private readonly microphonePermission: MicrophonePermission,
    private isPromptAnswered: boolean,
  ) {
    super({ access: 'unknown', canPrompt: true });
  }

  /** Does nothing while the prompt is open, since Android reports its closing as a return to the foreground. */
  async checkAccess(): Promise<void> {
    if (!this.isPromptOpen) {
      await this.runQuery(this.microphonePermission.checkStatus());
    }
  }

  async requestAccess(): Promise<void> {
    if (this.isPromptOpen) {
      return;
    }
    this.isPromptOpen = true;
    this.isPromptAnswered = true;
    await this.runQuery(this.microphonePermission.requestAccess());
    this.isPromptOpen = false;
  }

  handleRevocation(): void {
    this.applyStatus('denied');
  }

  /** A failed query counts as a denial, whose screen offers both the prompt and the system settings. */
  private async runQuery(query: Promise<PermissionStatus>): Promise<void> {
    const queryIndex = ++this.queryCount;
    const status = await query.catch((): PermissionStatus => 'denied');
    if (queryIndex === this.queryCount) {
      this.applyStatus(status);
    }
  }

  private applyStatus(status: PermissionStatus): void {
    // Before the first prompt, `denied` only means that the user has not been asked.
    this.isPromptAnswered ||= status !== 'denied';
    if (status === 'granted') {
      this.setState({ access: 'granted', canPrompt: true });
    } else if (this.isPromptAnswered) {
      // Android's check reports `denied` for `blocked`, so it must not restore canPrompt.
      const canPrompt = this.getState().canPrompt && status !== 'blocked';
      this.setState({ access: 'denied', canPrompt });
    }
  }
}
