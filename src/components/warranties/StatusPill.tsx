import type { ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import type { CalendarDate, Warranty } from '@/domain/model';
import { wasCoveredOn, type Status } from '@/domain/warranty/status';
import { coverWhenReceivedText, STATUS_NAMES } from '@/domain/warranty/wording';
import { usePalette } from '@/hooks/usePalette';

const ICONS: Record<Status, IconName> = {
  active: 'shield-checkmark',
  soon: 'time',
  expired: 'close-circle',
};

export function StatusPill({
  status,
  label = STATUS_NAMES[status],
}: {
  status: Status;
  label?: string;
}): ReactNode {
  return <Pill icon={ICONS[status]} label={label} tint={usePalette().status[status]} />;
}

export function CoverWhenReceivedPill({
  warranty,
  receivedAt,
}: {
  warranty: Warranty;
  receivedAt: CalendarDate;
}): ReactNode {
  const status = wasCoveredOn(warranty, receivedAt) ? 'active' : 'expired';
  return <StatusPill status={status} label={coverWhenReceivedText(warranty, receivedAt)} />;
}
