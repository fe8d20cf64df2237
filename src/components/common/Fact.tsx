import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCopy } from '@/hooks/useCopy';

import { AppText } from './AppText';
import { RowsCard } from './Card';
import { IconButton } from './IconButton';
import { Cell, Column, Row } from './Stack';

interface FactProps {
  label: string;
  value: string | null;
  strong?: boolean;
}

/** A label over its value, inside a `FactRow`. */
export function Fact({ label, value, strong }: FactProps): ReactNode {
  return (
    <Cell needs={120} gap={1}>
      <AppText variant="caption" tone="faint">
        {label}
      </AppText>
      <AppText weight={strong ? 'bold' : 'medium'} tone={value ? 'text' : 'faint'}>
        {value || 'Not recorded'}
      </AppText>
    </Cell>
  );
}

export function FactRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={10} style={styles.row}>
      {children}
    </Row>
  );
}

/** A fact with an icon or a button at the end of its row. */
export function FactWithAside({
  children,
  ...fact
}: FactProps & { children: ReactNode }): ReactNode {
  return (
    <Row>
      <Column fill>
        <FactRow>
          <Fact {...fact} />
        </FactRow>
      </Column>
      {children}
    </Row>
  );
}

export function CopyableFact({
  label,
  value,
  shown = value,
}: {
  label: string;
  value: string;
  shown?: string;
}): ReactNode {
  const copy = useCopy();
  const inSentence = label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
  return (
    <FactWithAside label={label} value={shown}>
      <Column style={styles.copy}>
        <IconButton
          icon="copy-outline"
          size={20}
          tone="accent"
          label={`Copy ${inSentence}`}
          onPress={() => void copy(label, value)}
        />
      </Column>
    </FactWithAside>
  );
}

export function NotesCard({ notes }: { notes: string }): ReactNode {
  if (notes === '') return null;
  return (
    <RowsCard>
      <FactRow>
        <Fact label="Notes" value={notes} />
      </FactRow>
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 9 },
  copy: { marginEnd: -12 },
});
