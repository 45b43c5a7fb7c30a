import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { ContentColumn } from '../../../components/layout';
import { OutlineButton } from '../../../components/OutlineButton';

export const COMPARED_COUNT = 2;

interface SelectionBarProps {
  selectedCount: number;
  onCompare(): void;
}

/** Says how many snapshots are still to be selected, then becomes the Compare button. */
export function SelectionBar({
  selectedCount,
  onCompare,
}: SelectionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BarFrame $bottomInset={insets.bottom}>
      <ContentColumn>
        {selectedCount === COMPARED_COUNT ? (
          <OutlineButton
            label="Compare 2 snapshots"
            icon="compare-horizontal"
            variant="filled"
            onPress={onCompare}
          />
        ) : (
          <AppText $variant="button" $isCentered aria-live="polite">
            {selectedCount === 0 ? 'Select two snapshots' : 'Select one more'}
          </AppText>
        )}
      </ContentColumn>
    </BarFrame>
  );
}

const BarFrame = styled.View<{ $bottomInset: number }>(
  ({ theme, $bottomInset }) => `
    margin-bottom: ${$bottomInset}px;
    min-height: ${theme.minTouchSize + 2 * theme.spacing.md}px;
    justify-content: center;
    border-top-width: 1px;
    border-top-color: ${theme.colors.outline};
  `,
);
