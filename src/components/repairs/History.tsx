import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconDisc } from '@/components/common/IconDisc';
import { Column, Row } from '@/components/common/Stack';
import { localDate, localTime, shortDateText, timeText } from '@/domain/dates';
import type { StageEvent } from '@/domain/model';
import { isNote, isStepBack } from '@/domain/repair/stages';
import { eventTitle } from '@/domain/repair/wording';
import { useAppState } from '@/hooks/useApp';
import { paletteStyles, usePalette } from '@/hooks/usePalette';

import { STAGE_ICONS } from './StagePill';

const SHOWN_AT_FIRST = 30;

function iconFor(event: StageEvent): IconName {
  if (isNote(event)) return 'chatbox-ellipses-outline';
  return isStepBack(event) ? 'arrow-undo-outline' : `${STAGE_ICONS[event.toStage]}-outline`;
}

function HistoryEntry({ event, isOldest }: { event: StageEvent; isOldest: boolean }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const today = useAppState((state) => state.today);
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  return (
    <View accessible role="listitem" testID="history-entry" style={styles.entry}>
      <View style={styles.rail}>
        <IconDisc
          icon={iconFor(event)}
          size={28}
          tint={isStepBack(event) ? palette.status.soon : palette.stage[event.toStage]}
        />
        {!isOldest && <View style={styles.thread} />}
      </View>
      <Column fill style={[styles.words, !isOldest && styles.spaced]}>
        <Row wrap spread gap={10}>
          <AppText variant="compact" weight="bold">
            {eventTitle(event)}
          </AppText>
          <AppText variant="caption" tone="faint">
            {shortDateText(localDate(event.at), today)},{' '}
            {timeText(localTime(event.at), uses24HourClock)}
          </AppText>
        </Row>
        {event.note !== '' && (
          <AppText variant="secondary" tone="muted">
            {event.note}
          </AppText>
        )}
      </Column>
    </View>
  );
}

/** A job's events, newest first. */
export function History({ events }: { events: readonly StageEvent[] }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Card>
      <View role="list" aria-label="History">
        {events
          .slice(-shown)
          .reverse()
          .map((event) => (
            <HistoryEntry key={event.id} event={event} isOldest={event === events[0]} />
          ))}
      </View>
      {events.length > shown && (
        <Button label="Show older entries" look="quiet" onPress={() => setShown(shown * 2)} />
      )}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, minHeight: 12, backgroundColor: palette.hairline },
  words: { paddingTop: 3 },
  spaced: { paddingBottom: 12 },
}));
