/** Conditions that last until they are switched off. `?fault=NAME` sets one before launch. */
export const FAULT_LABELS = {
  permissionDenial: 'Prompt is denied',
  microphoneStart: 'Microphone fails to start',
  storageWrite: 'Writes fail',
  storageRead: 'Snapshot reads fail',
  detectorLoad: 'Detector fails to load',
  detectorStall: 'Detector keeps loading',
  render: 'Bars fail to render',
};

export type Fault = keyof typeof FAULT_LABELS;

export const DEVICE_EVENT_LABELS = {
  interruption: 'Incoming call',
  recorderFailure: 'Recorder failure',
  background: 'Leave and return',
  revocation: 'Revoke access',
  grant: 'Grant access',
};

export type DeviceEvent = keyof typeof DEVICE_EVENT_LABELS;

/** The localStorage key that holds the state of the system's microphone permission. */
export const PERMISSION_STORAGE_KEY = 'preview.microphonePermission';

/** What the development panel does, exposed to browser automation as `window.preview`. */
export interface PreviewControls {
  /** Switches the real-time input. docs/development.md lists the ids. */
  selectInput(inputId: string): Promise<void>;
  /**
   * Waits for capture to start, then delivers durationMs of an input as fast as
   * the detector allows, dropping no window. Use it with `?input=none`.
   */
  playInput(inputId: string, durationMs: number): Promise<void>;
  setFault(fault: Fault, isActive: boolean): void;
  triggerEvent(event: DeviceEvent): void;
}

declare global {
  var preview: PreviewControls;
}
