import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Panel, Row } from '../../components/layout';
import { Section } from '../../components/Section';
import { CentsValue } from '../../components/tunerBar/CentsValue';
import { getTunerBarValues } from '../../components/tunerBar/getTunerBarValues';
import { TunerBar } from '../../components/tunerBar/TunerBar';
import { DEFAULT_SETTINGS } from '../../domain/Settings';
import { formatSpokenText } from '../../formatters/formatSpokenText';
import {
  CLOSE_TOLERANCE_CENTS,
  IN_TUNE_TOLERANCE_CENTS,
} from '../../music/tolerance';
import type { ColorName } from '../../theme';

const LEGEND_VALUE_SIZE = 17;
/** Keeps the target label on one line at 360 dp. */
const EXAMPLE_BAR_SCALE = 0.9;

/** An equal-tempered D in B♭ major. It has the default notation, which the text refers to. */
const EXAMPLE_BAR_VALUES = getTunerBarValues(
  {
    midi: 62,
    role: '3',
    targetCents: -13.7,
    centsFromEqual: 0,
    offTarget: 13.7,
  },
  { rootPitchClass: 10, chordQuality: 'major' },
  DEFAULT_SETTINGS,
);

export function BarSection(): ReactElement {
  return (
    <Section title="Reading a bar">
      <ExampleBar
        layout="expanded"
        scale={EXAMPLE_BAR_SCALE}
        {...EXAMPLE_BAR_VALUES}
      />
      <Panel $gap="md">
        <AppText $variant="caption">
          This D is the third of the chord. An ordinary tuner would call it in
          tune, but it is 14 cents above a pure third.
        </AppText>
        <LegendRow
          symbol={<LineSymbol $color="target" $width={2} />}
          text="The blue line is the just target for the note’s role in the chord."
        />
        <LegendRow
          symbol={<LineSymbol $color="red" $width={8} />}
          text="The needle is the pitch you play. The centre is equal temperament, and each tick is 10¢."
        />
        <LegendRow
          symbol={<CentsValue offTargetCents={1} size={LEGEND_VALUE_SIZE} />}
          text={`Within ${IN_TUNE_TOLERANCE_CENTS}¢ of the target. Stay there.`}
        />
        <LegendRow
          symbol={<CentsValue offTargetCents={-6} size={LEGEND_VALUE_SIZE} />}
          text={`Within ${CLOSE_TOLERANCE_CENTS}¢. The arrow shows which way to move.`}
        />
        <LegendRow
          symbol={<CentsValue offTargetCents={14} size={LEGEND_VALUE_SIZE} />}
          text={`More than ${CLOSE_TOLERANCE_CENTS}¢ away.`}
        />
      </Panel>
    </Section>
  );
}

interface LegendRowProps {
  symbol: ReactNode;
  text: string;
}

function LegendRow({ symbol, text }: LegendRowProps): ReactElement {
  return (
    <Row accessible aria-label={formatSpokenText(text)} $gap="md">
      <SymbolFrame>{symbol}</SymbolFrame>
      <LegendText $variant="caption" $color="secondaryText">
        {text}
      </LegendText>
    </Row>
  );
}

const ExampleBar = styled(TunerBar)`
  padding-top: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

const SymbolFrame = styled.View`
  width: 60px;
  align-items: center;
`;

const LineSymbol = styled.View<{ $color: ColorName; $width: number }>`
  width: ${({ $width }) => $width}px;
  height: 28px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const LegendText = styled(AppText)`
  flex: 1;
`;
