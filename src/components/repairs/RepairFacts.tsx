import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/common/Card';
import { CopyableFact, Fact, FactRow } from '@/components/common/Fact';
import { TO_CARD_EDGES } from '@/components/common/ListRow';
import { Column } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { CoverWhenReceivedPill } from '@/components/warranties/StatusPill';
import { dateText } from '@/domain/dates';
import type { Repair } from '@/domain/model';
import { costText } from '@/domain/money';
import { coverWhenReceivedText } from '@/domain/warranty/wording';
import { useConventions, useWarranty } from '@/hooks/useApp';
import { useAppNavigation } from '@/navigation/routes';

export function RepairFacts({ repair }: { repair: Repair }): ReactNode {
  const navigation = useAppNavigation();
  const conventions = useConventions();
  const warranty = useWarranty(repair.warrantyId);
  const { estimatedCost, receivedAt, serialOrImei } = repair;
  return (
    <RowsCard>
      <FactRow>
        <Fact
          label="Estimated cost"
          value={estimatedCost === null ? null : costText(estimatedCost, conventions)}
        />
        <Fact label="Received date" value={dateText(receivedAt)} />
      </FactRow>
      {serialOrImei && <CopyableFact label="Serial or IMEI" value={serialOrImei} />}
      {warranty && (
        <Touchable
          aria-label={`Linked warranty, ${warranty.productName}, ${coverWhenReceivedText(warranty, receivedAt)}`}
          onPress={() => navigation.navigate('WarrantyDetail', { id: warranty.id })}
          style={TO_CARD_EDGES}
        >
          <FactRow>
            <Fact label="Linked warranty" value={warranty.productName} />
            <Column style={styles.pill}>
              <CoverWhenReceivedPill warranty={warranty} receivedAt={receivedAt} />
            </Column>
          </FactRow>
        </Touchable>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', maxWidth: '100%' },
});
