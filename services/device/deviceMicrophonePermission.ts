import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  MicrophonePermission,
  PermissionStatus,
} from '../MicrophonePermission';

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  // No prompt can be shown on a device that lacks the feature.
  unavailable: 'blocked',
};

function getPlatformPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;
}

export const deviceMicrophonePermission: MicrophonePermission = {
  async checkStatus() {
    return STATUS_BY_SYSTEM_STATUS[await check(getPlatformPermission())];
  },
  async requestAccess() {
    return STATUS_BY_SYSTEM_STATUS[await request(getPlatformPermission())];
  },
  openSystemSettings() {
    return openSettings('application');
  },
};
