import type { ReactNode } from 'react';
import { View } from 'react-native';

import { numberText } from '@/domain/text';
import { paletteStyles } from '@/hooks/usePalette';
import { RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';
import { Row } from './Stack';

interface HeadingProps {
  title: string;
  count?: number;
  /** A quiet button at the end of the line. */
  action?: ReactNode;
}

export function Heading({ title, count, action }: HeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={action ? styles.withAction : styles.heading}>
      <AppText role="heading" aria-level={2} variant="cardTitle" weight="heavy">
        {title}
      </AppText>
      {count !== undefined && (
        <View style={styles.count}>
          <AppText variant="caption" weight="bold" tone="muted">
            {numberText(count)}
          </AppText>
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  heading: { paddingTop: 6 },
  withAction: { marginTop: -4, marginBottom: -10 },
  action: { marginStart: 'auto', marginEnd: -10 },
  count: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
    backgroundColor: palette.inset,
  },
}));
