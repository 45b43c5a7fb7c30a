import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { AudioSource } from '../services/AudioSource';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { MicrophonePermission } from '../services/MicrophonePermission';
import type { NoteDetector } from '../services/NoteDetector';

/** The subset of react-native-linear-gradient's props that the app uses. */
export interface GradientProps {
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

/** Every platform dependency of the app. The entry point creates them. */
export interface AppServices {
  audioSource: AudioSource;
  noteDetector: NoteDetector;
  storage: KeyValueStorage;
  microphonePermission: MicrophonePermission;
  setScreenAwake(isAwake: boolean): void;
  hideSplashScreen(): void;
  LinearGradient: ComponentType<GradientProps>;
}
