import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { fromFirstMatch, type FieldMatch, type TextRun } from '@/domain/search/highlights';
import type { FieldLabel } from '@/domain/search/searchable';
import { paletteStyles } from '@/hooks/usePalette';
import { FONT } from '@/theme/typography';

import { AppText } from './AppText';

function Runs({ runs }: { runs: readonly TextRun[] }): ReactNode {
  const styles = useStyles();
  return runs.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

interface HighlightedProps {
  label: FieldLabel;
  text: string;
  matches: readonly FieldMatch[];
}

/** A field that a card always shows, marked where a search matched it. */
export function Highlighted({ label, text, matches }: HighlightedProps): ReactNode {
  const match = matches.find((each) => each.label === label);
  return match ? <Runs runs={match.runs} /> : text;
}

/** Fields that a card shows only because a search matched them. */
export function MatchLines({ matches }: { matches: readonly FieldMatch[] }): ReactNode {
  return matches.map(({ label, runs }, index) => (
    <AppText key={index} variant="secondary" tone="muted" numberOfLines={2}>
      {label} <Runs runs={fromFirstMatch(runs)} />
    </AppText>
  ));
}

export function spokenMatch({ label, runs }: FieldMatch): string {
  return `${label} ${fromFirstMatch(runs)
    .map((run) => run.text)
    .join('')}`;
}

const useStyles = paletteStyles(({ status }) => ({
  match: { fontFamily: FONT.heavy, color: status.soon.text, backgroundColor: status.soon.fill },
}));
