import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { formatSpokenText } from '../../formatters/formatSpokenText';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Defaults to the label, with its symbols as words. */
  spokenLabel?: string;
}

interface OptionGroupProps<Value> {
  title: string;
  footnote?: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A row of radio buttons. */
export function OptionGroup<Value extends string>({
  title,
  footnote,
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <Section title={title} footnote={footnote}>
      <OptionRow role="radiogroup" aria-label={title}>
        {options.map(({ value, label, spokenLabel }) => {
          const isSelected = value === selectedValue;
          return (
            <OptionButton
              key={value}
              role="radio"
              aria-label={spokenLabel ?? formatSpokenText(label)}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              $isSelected={isSelected}
            >
              {isSelected && <Icon name="check" size={16} />}
              <OptionLabel
                $variant="caption"
                $color={isSelected ? 'text' : 'secondaryText'}
                $isCentered
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </OptionLabel>
            </OptionButton>
          );
        })}
      </OptionRow>
    </Section>
  );
}

const OptionRow = styled.View`
  flex-direction: row;
  gap: 6px;
`;

const OptionButton = styled(Touchable)<{ $isSelected: boolean }>(
  ({ theme, $isSelected }) => `
    flex: 1;
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: ${theme.spacing.xs}px;
    min-height: ${theme.minTouchSize}px;
    padding: 2px;
    border-width: ${theme.outlineWidth}px;
    border-radius: ${theme.radii.medium}px;
    border-color: ${theme.colors[$isSelected ? 'accent' : 'outline']};
  `,
);

const OptionLabel = styled(AppText)`
  flex-shrink: 1;
  font-family: '${({ theme }) => theme.fonts.medium}';
`;
