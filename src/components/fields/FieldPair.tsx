import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Cell, Row } from '@/components/common/Stack';

/** Two fields side by side, or stacked when they do not fit. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={12} style={styles.pair}>
      {Children.map(children, (field) => (
        <Cell needs={150}>{field}</Cell>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
