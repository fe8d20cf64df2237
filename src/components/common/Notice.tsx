import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SAVE_FAILED, type Task } from '@/hooks/useTask';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Cell, Row } from './Stack';
import { Touchable } from './Touchable';

interface NoticeProps {
  kind: 'warning' | 'error';
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ kind, text, action }: NoticeProps): ReactNode {
  const tint = usePalette().status[kind === 'error' ? 'expired' : 'soon'];
  useAnnouncement(text);
  return (
    <Row wrap gap={0} style={[styles.notice, { backgroundColor: tint.fill }]}>
      <Cell needs={150}>
        <Row style={styles.message}>
          {!action && <Icon name="alert-circle" size={18} color={tint.text} />}
          <AppText
            role="alert"
            aria-live="polite"
            variant="secondary"
            weight="semibold"
            color={tint.text}
          >
            {text}
          </AppText>
        </Row>
      </Cell>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="secondary" weight="bold" color={tint.text} style={styles.link}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

export function SaveFailure({ task }: { task: Task }): ReactNode {
  return task.status === 'failed' && <Notice kind="error" text={SAVE_FAILED} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.input },
  message: { paddingHorizontal: 12, paddingVertical: 10 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.input,
  },
  link: { textDecorationLine: 'underline' },
});
