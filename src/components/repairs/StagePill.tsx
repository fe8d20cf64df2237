import type { ReactNode } from 'react';

import { Pill } from '@/components/common/Pill';
import type { Stage } from '@/domain/model';
import { usePalette } from '@/hooks/usePalette';

export const STAGE_ICONS = {
  Received: 'file-tray',
  Inspection: 'search',
  Repairing: 'construct',
  Delivered: 'checkmark-done',
} as const;

export function StagePill({ stage }: { stage: Stage }): ReactNode {
  return <Pill icon={STAGE_ICONS[stage]} label={stage} tint={usePalette().stage[stage]} />;
}
