import type {
  MicrophonePermission,
  PermissionStatus,
} from '../../services/MicrophonePermission';

export class FakeMicrophonePermission implements MicrophonePermission {
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  settingsOpenCount = 0;

  /** @param status Assign to it to change access as the system settings would. */
  constructor(public status: PermissionStatus = 'denied') {}

  async checkStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestAccess(): Promise<PermissionStatus> {
    if (this.status === 'denied') {
      this.status = this.promptResult;
    }
    return this.status;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
