import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Column, Row } from '@/components/common/Stack';
import type { Repair } from '@/domain/model';
import { isClosed } from '@/domain/repair/stages';
import { timeInStageText } from '@/domain/repair/wording';
import { useAppState } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

import { StageTracker } from './StageTracker';

export function RepairSummary({ repair }: { repair: Repair }): ReactNode {
  const palette = usePalette();
  const today = useAppState((state) => state.today);
  return (
    <Card gap={12}>
      {isClosed(repair) && (
        <Row>
          <Pill
            icon="lock-closed"
            label={timeInStageText(repair, today)}
            tint={palette.stage.Delivered}
          />
        </Row>
      )}
      <Column>
        <AppText role="heading" aria-level={2} variant="recordTitle">
          {repair.itemDescription}
        </AppText>
        {repair.fault !== '' && <AppText>{repair.fault}</AppText>}
      </Column>
      <StageTracker repair={repair} />
    </Card>
  );
}
