import type { ReactElement, ReactNode } from 'react';
import { formatSpokenText } from '../formatters/formatSpokenText';
import { AppText, FieldLabel } from './AppText';
import { Column } from './layout';

interface SectionProps {
  title: string;
  /** An explanation under the content. */
  footnote?: string;
  children: ReactNode;
}

export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactElement {
  return (
    <Column $gap="sm">
      <FieldLabel role="heading">{title}</FieldLabel>
      {children}
      {footnote && (
        <AppText
          $variant="footnote"
          $color="secondaryText"
          aria-label={formatSpokenText(footnote)}
        >
          {footnote}
        </AppText>
      )}
    </Column>
  );
}
