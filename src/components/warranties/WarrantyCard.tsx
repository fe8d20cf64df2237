import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Bar } from '@/components/common/Bar';
import { TouchableCard } from '@/components/common/Card';
import { IconDisc } from '@/components/common/IconDisc';
import { Highlighted, MatchLines, spokenMatch } from '@/components/common/Matches';
import { Cell, Column, Row } from '@/components/common/Stack';
import type { Warranty } from '@/domain/model';
import type { FieldMatch } from '@/domain/search/highlights';
import { joined } from '@/domain/text';
import { shareLeft, statusOf } from '@/domain/warranty/status';
import { categoryName, endText, remainingText, STATUS_NAMES } from '@/domain/warranty/wording';
import { useOutlook } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { useAppNavigation } from '@/navigation/routes';

import { CATEGORY_ICONS } from './categories';
import { StatusPill } from './StatusPill';

interface WarrantyCardProps {
  warranty: Warranty;
  matches?: readonly FieldMatch[];
}

export const WarrantyCard = memo(function WarrantyCard({
  warranty,
  matches = [],
}: WarrantyCardProps): ReactNode {
  const navigation = useAppNavigation();
  const outlook = useOutlook();
  const status = statusOf(warranty, outlook);
  const tint = usePalette().status[status];
  const { id, productName, manufacturer, category } = warranty;
  const ends = endText(warranty, status);
  const remaining = remainingText(warranty, outlook.today);
  const otherMatches = matches.filter(
    ({ label }) => label !== 'Product' && label !== 'Manufacturer',
  );
  const facts = [
    productName,
    manufacturer,
    categoryName(category),
    STATUS_NAMES[status],
    ends,
    remaining,
  ];

  return (
    <TouchableCard
      testID="warranty-card"
      gap={10}
      aria-label={joined(facts.concat(otherMatches.map(spokenMatch)), ', ')}
      onPress={() => navigation.navigate('WarrantyDetail', { id })}
    >
      <Row gap={12}>
        <IconDisc icon={CATEGORY_ICONS[category]} size={44} />
        <Column fill>
          <Row wrap gap={6}>
            <Cell needs={124}>
              <AppText variant="cardTitle" numberOfLines={matches.length > 0 ? undefined : 2}>
                <Highlighted label="Product" text={productName} matches={matches} />
              </AppText>
              {manufacturer !== '' && (
                <AppText
                  variant="secondary"
                  tone="muted"
                  numberOfLines={matches.length > 0 ? undefined : 1}
                >
                  <Highlighted label="Manufacturer" text={manufacturer} matches={matches} />
                </AppText>
              )}
            </Cell>
            <StatusPill status={status} />
          </Row>
          <MatchLines matches={otherMatches} />
        </Column>
      </Row>
      <Row wrap spread gap={10}>
        <AppText variant="secondary" tone="muted">
          {ends}
        </AppText>
        <AppText variant="secondary" weight="bold" color={tint.text}>
          {remaining}
        </AppText>
      </Row>
      {status !== 'expired' && <Bar share={shareLeft(warranty, outlook.today)} color={tint.bar} />}
    </TouchableCard>
  );
});

export const renderWarrantyCard = (warranty: Warranty): ReactNode => (
  <WarrantyCard warranty={warranty} />
);
