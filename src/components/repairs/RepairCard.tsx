import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { TouchableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Highlighted, MatchLines, spokenMatch } from '@/components/common/Matches';
import { Column, Row } from '@/components/common/Stack';
import type { Repair } from '@/domain/model';
import { currentNote, isClosed } from '@/domain/repair/stages';
import { receivedText, timeInStageText } from '@/domain/repair/wording';
import type { FieldMatch } from '@/domain/search/highlights';
import type { FieldLabel } from '@/domain/search/searchable';
import { joined } from '@/domain/text';
import { useAppState } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { useAppNavigation } from '@/navigation/routes';

import { StagePill } from './StagePill';

const ALWAYS_SHOWN: readonly FieldLabel[] = ['Ticket', 'Customer', 'Item'];

interface RepairCardProps {
  repair: Repair;
  matches?: readonly FieldMatch[];
}

export const RepairCard = memo(function RepairCard({
  repair,
  matches = [],
}: RepairCardProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useAppState((state) => state.today);
  const { id, ticketNo, customerName, itemDescription, stage } = repair;
  const stageColor = usePalette().stage[stage].text;
  const received = receivedText(repair);
  const inStage = timeInStageText(repair, today);
  // In search results the fields that matched take the place of the fault and the note.
  const isResult = matches.length > 0;
  const fault = isResult ? '' : repair.fault;
  const note = isResult ? '' : currentNote(repair);
  const otherMatches = matches.filter(({ label }) => !ALWAYS_SHOWN.includes(label));
  const facts = [ticketNo, customerName, itemDescription, fault, stage, note, received, inStage];

  return (
    <TouchableCard
      testID="repair-card"
      gap={7}
      aria-label={joined(facts.concat(otherMatches.map(spokenMatch)), ', ')}
      onPress={() => navigation.navigate('RepairDetail', { id })}
    >
      <Column gap={1}>
        <Row wrap spread gap={10}>
          <AppText variant="secondary" weight="bold" tone={isClosed(repair) ? 'muted' : 'accent'}>
            <Highlighted label="Ticket" text={ticketNo} matches={matches} />
          </AppText>
          <StagePill stage={stage} />
        </Row>
        <AppText variant="cardTitle" numberOfLines={isResult ? undefined : 2}>
          <Highlighted label="Customer" text={customerName} matches={matches} />
        </AppText>
        <AppText variant="compact" numberOfLines={isResult ? undefined : 1}>
          <Highlighted label="Item" text={itemDescription} matches={matches} />
          {fault !== '' && (
            <AppText variant="secondary" tone="muted">{` · ${fault.replace(/\s+/g, ' ')}`}</AppText>
          )}
        </AppText>
        <MatchLines matches={otherMatches} />
      </Column>
      {note !== '' && (
        <Row gap={6}>
          <Icon name="chatbox-ellipses-outline" size={15} color={stageColor} />
          <AppText variant="secondary" weight="semibold" color={stageColor} numberOfLines={1}>
            {note}
          </AppText>
        </Row>
      )}
      <Row wrap spread gap={10}>
        <AppText variant="secondary" tone="muted">
          {received}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {inStage}
        </AppText>
      </Row>
    </TouchableCard>
  );
});

export const renderRepairCard = (repair: Repair): ReactNode => <RepairCard repair={repair} />;
