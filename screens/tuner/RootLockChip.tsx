import type { ReactElement } from 'react';
import { useListeningServices } from '../../contexts/ListeningContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { formatPitchClassName } from '../../formatters/formatNoteName';
import { formatSpokenText } from '../../formatters/formatSpokenText';
import { Chip } from './Chip';

/** Names the locked root at concert pitch, as the chord name does, and releases it. */
export function RootLockChip(): ReactElement | null {
  const { readingStore } = useListeningServices();
  const { settings } = useSettings();
  const rootName = useReadingSelector(({ lockedRootPitchClass, reading }) =>
    lockedRootPitchClass === null
      ? null
      : formatPitchClassName(lockedRootPitchClass, settings, reading),
  );
  if (rootName === null) {
    return null;
  }
  return (
    <Chip
      label={`Root ${rootName}`}
      accessibilityLabel={formatSpokenText(`Release root ${rootName}`)}
      icon="close"
      isFilled
      onPress={() => readingStore.setLockedRoot(null)}
    />
  );
}
