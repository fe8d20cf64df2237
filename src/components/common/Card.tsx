import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { paletteStyles } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ gap, style, children }: CardProps): ReactNode {
  return <View style={[useStyles().card, { gap }, style]}>{children}</View>;
}

export function TouchableCard({ gap, style, ...props }: CardProps & TouchableProps): ReactNode {
  return <Touchable style={[useStyles().card, { gap }, style]} {...props} />;
}

/** A card of rows with a hairline between each two. Without rows there is no card. */
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, styles.rows]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  rows: { paddingVertical: 4 },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
}));
