import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
}

interface RowProps extends StackProps {
  /** Moves what does not fit onto another line. */
  wrap?: boolean;
  /** Pushes the children to both ends. */
  spread?: boolean;
}

interface ColumnProps extends StackProps {
  /** Takes the rest of its row. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: 2 },
  fill: { flex: 1 },
  share: { flexGrow: 1, flexShrink: 1 },
});

export function Row({ gap = 8, wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, { gap }, spread && styles.spread, style]}
      {...props}
    />
  );
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactNode {
  return <View style={[fill && styles.fill, { gap }, style]} {...props} />;
}

/** Shares a wrapping row while it gets `needs` points there, which grow with the text size. */
export function Cell({ needs, gap, style, ...props }: StackProps & { needs: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.share, { flexBasis: needs * fontScale, gap }, style]} {...props} />;
}
