import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import AudioRecord from 'react-native-audio-record';
import BootSplash from 'react-native-bootsplash';
import modelBase64 from '../../assets/models/basic-pitch.onnx';
import NativeNoteDetector from '../../native/spec/NativeNoteDetector';
import type { AudioSource } from '../AudioSource';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { NoteDetector } from '../NoteDetector';
import { DeviceAudioSource } from './DeviceAudioSource';
import { deviceMicrophonePermission } from './deviceMicrophonePermission';
import { DeviceNoteDetector } from './DeviceNoteDetector';

/** The name of the file that holds users' data: changing it loses that data. */
const DATABASE_NAME = 'purethird';

export function createAudioSource(): AudioSource {
  return new DeviceAudioSource(
    AudioRecord,
    deviceMicrophonePermission,
    AppState,
  );
}

export function createNoteDetector(): NoteDetector {
  return new DeviceNoteDetector(NativeNoteDetector ?? null, modelBase64);
}

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}

export function setScreenAwake(isAwake: boolean): void {
  if (isAwake) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}

export function hideSplashScreen(): void {
  BootSplash.hide({ fade: true });
}
