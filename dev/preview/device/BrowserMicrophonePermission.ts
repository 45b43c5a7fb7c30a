import type {
  MicrophonePermission,
  PermissionStatus,
} from '../../../services/MicrophonePermission';
import { PERMISSION_STORAGE_KEY } from '../../browser/PreviewControls';
import { isFaultActive } from './faults';
import { runInBackground } from './runInBackground';

/** A phone's permission, kept in localStorage. It is independent of the browser's own. */
export class BrowserMicrophonePermission implements MicrophonePermission {
  async checkStatus(): Promise<PermissionStatus> {
    const storedStatus = localStorage.getItem(PERMISSION_STORAGE_KEY);
    return (storedStatus as PermissionStatus | null) ?? 'denied';
  }

  async requestAccess(): Promise<PermissionStatus> {
    if ((await this.checkStatus()) === 'denied') {
      this.setStatus(isFaultActive('permissionDenial') ? 'blocked' : 'granted');
    }
    return this.checkStatus();
  }

  async openSystemSettings(): Promise<void> {
    runInBackground(() => {
      // eslint-disable-next-line no-alert -- The dialog represents another app.
      if (confirm('System settings: allow PureThird to use the microphone?')) {
        this.setStatus('granted');
      }
    });
  }

  setStatus(status: PermissionStatus): void {
    localStorage.setItem(PERMISSION_STORAGE_KEY, status);
  }
}
