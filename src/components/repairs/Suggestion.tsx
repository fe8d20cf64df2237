import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TouchableCard } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { joined } from '@/domain/text';
import { usePalette } from '@/hooks/usePalette';

interface SuggestionProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Drawn in place of the detail's plain text. */
  drawnDetail?: ReactNode;
  /** What a tap does, where that is not plain. */
  action?: string;
  onPress: () => void;
}

/** Something the counter already knows, offered under the field that brought it up. */
export function Suggestion({
  icon,
  title,
  detail,
  drawnDetail,
  action,
  onPress,
}: SuggestionProps): ReactNode {
  const palette = usePalette();
  return (
    <TouchableCard
      aria-label={joined([action, `${title}, ${detail}`], ' ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap={12}>
        <Icon name={icon} color={palette.accent} />
        <Column fill gap={drawnDetail ? 4 : 0}>
          <AppText variant="compact" weight="bold" numberOfLines={2}>
            {title}
          </AppText>
          <Row>
            {drawnDetail ?? (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {detail}
              </AppText>
            )}
          </Row>
        </Column>
        {action && (
          <AppText variant="compact" weight="bold" tone="accent">
            {action}
          </AppText>
        )}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: -6, paddingVertical: 9 },
});
