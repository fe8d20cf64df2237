import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Cell, Row } from '@/components/common/Stack';
import { earlierJobsOf } from '@/domain/counter/customers';
import type { Repair } from '@/domain/model';
import { phoneText } from '@/domain/phone';
import { counted } from '@/domain/text';
import { useAppState, useConventions } from '@/hooks/useApp';
import { useAppNavigation } from '@/navigation/routes';

import { CallButton } from './CallButton';
import { MessageSheet } from './MessageSheet';

export function CustomerCard({ repair }: { repair: Repair }): ReactNode {
  const navigation = useAppNavigation();
  const repairs = useAppState((state) => state.repairs);
  const earlier = useMemo(() => earlierJobsOf(repairs, repair).length, [repairs, repair]);
  const phone = phoneText(repair.customerPhone, useConventions().country);
  const [isMessaging, setMessaging] = useState(false);
  return (
    <Card gap={10}>
      <Row wrap gap={0}>
        <Cell needs={130}>
          <AppText variant="cardTitle">{repair.customerName}</AppText>
          <AppText variant="secondary" tone="muted" selectable>
            {phone}
          </AppText>
        </Cell>
        {earlier > 0 && (
          <Button
            label={counted(earlier, 'earlier job')}
            look="quiet"
            onPress={() => navigation.navigate('EarlierJobs', { repairId: repair.id })}
          />
        )}
      </Row>
      <ButtonRow>
        <CallButton e164={repair.customerPhone} shown={phone} />
        <Button
          label="Message"
          icon="chatbubble-outline"
          look="tinted"
          grow={3}
          onPress={() => setMessaging(true)}
        />
      </ButtonRow>
      {isMessaging && <MessageSheet repair={repair} onClosed={() => setMessaging(false)} />}
    </Card>
  );
}
