/**
 * `denied` means that the system prompt may still be shown, and `blocked` that
 * only the system settings can grant access.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface MicrophonePermission {
  /** Never prompts. Android reports `denied` here even if access is blocked. */
  checkStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
