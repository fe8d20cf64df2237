import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TouchableCard } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { RowValue } from '@/components/common/ListRow';
import { Cell, Row } from '@/components/common/Stack';
import { StagePill } from '@/components/repairs/StagePill';
import type { Repair } from '@/domain/model';
import { receivedText } from '@/domain/repair/wording';
import { useAppNavigation } from '@/navigation/routes';

const SHOWN_AT_ONCE = 10;

export function LinkedRepairs({ linked }: { linked: readonly Repair[] }): ReactNode {
  const navigation = useAppNavigation();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (linked.length === 0) return null;

  return (
    <>
      <Heading title="Repairs" />
      {linked.slice(0, shown).map((repair) => (
        <TouchableCard
          key={repair.id}
          testID="repair-card"
          aria-label={`${repair.ticketNo}, ${repair.stage}, ${receivedText(repair)}`}
          onPress={() => navigation.navigate('RepairDetail', { id: repair.id })}
        >
          <Row wrap>
            <Cell needs={130}>
              <AppText weight="bold">{repair.ticketNo}</AppText>
              <AppText variant="secondary" tone="muted">
                {receivedText(repair)}
              </AppText>
            </Cell>
            <StagePill stage={repair.stage} />
            <RowValue />
          </Row>
        </TouchableCard>
      ))}
      {linked.length > shown && (
        <Button label="Show more repairs" look="quiet" onPress={() => setShown(shown * 2)} />
      )}
    </>
  );
}
