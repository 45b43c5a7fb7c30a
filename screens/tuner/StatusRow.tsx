import type { ReactElement } from 'react';
import { Row } from '../../components/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useReadingSelector } from '../../contexts/useReadingSelector';
import { formatReferencePitch } from '../../formatters/formatReferencePitch';
import { Chip } from './Chip';
import { ListeningIndicator } from './ListeningIndicator';
import { RootLockChip } from './RootLockChip';

interface StatusRowProps {
  isTwoColumn: boolean;
  onOpenSettings(): void;
}

export function StatusRow({
  isTwoColumn,
  onOpenSettings,
}: StatusRowProps): ReactElement {
  const { referenceHz } = useSettings().settings;
  const isRootLocked = useReadingSelector(
    state => state.lockedRootPitchClass !== null,
  );
  const referenceText = formatReferencePitch(referenceHz);
  return (
    <Row $gap="sm">
      <ListeningIndicator isCompact={isTwoColumn || isRootLocked} />
      {!isTwoColumn && <RootLockChip />}
      <Chip
        label={referenceText}
        accessibilityLabel={`${referenceText}, Settings`}
        icon="cog"
        onPress={onOpenSettings}
      />
    </Row>
  );
}
