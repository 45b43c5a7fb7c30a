import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  layout?: 'row' | 'grid';
  children: ReactNode;
}

export function PanelSection({
  title,
  layout = 'row',
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className={`button-${layout}`}>{children}</div>
    </section>
  );
}
