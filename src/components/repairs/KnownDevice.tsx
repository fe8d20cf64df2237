import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CATEGORY_ICONS } from '@/components/warranties/categories';
import { CoverWhenReceivedPill } from '@/components/warranties/StatusPill';
import { preloadDeviceIndex, recogniseDevice } from '@/domain/counter/devices';
import { dateText, isCalendarDate } from '@/domain/dates';
import type { Repair } from '@/domain/model';
import { joined } from '@/domain/text';
import { coverWhenReceivedText } from '@/domain/warranty/wording';
import { useAppState } from '@/hooks/useApp';
import { useIndexPreload } from '@/hooks/useIndexPreload';
import { useAppNavigation } from '@/navigation/routes';

import { fillIn, type RepairForm } from './repairForm';
import { Suggestion } from './Suggestion';
import { useRepairsSnapshot } from './useRepairsSnapshot';

/** Shows the warranty and the earlier job that have the serial or IMEI in the form. */
export function KnownDevice({ form, edited }: { form: RepairForm; edited?: Repair }): ReactNode {
  const navigation = useAppNavigation();
  const warranties = useAppState((state) => state.warranties);
  const repairs = useRepairsSnapshot();
  const today = useAppState((state) => state.today);
  const [typed, linkedId, chosenDate] = useWatch({
    control: form.control,
    name: ['serialOrImei', 'warrantyId', 'receivedAt'],
  });
  useIndexPreload(preloadDeviceIndex);
  if (typed === '') return null;

  const { warranty, lastRepair } = recogniseDevice({ warranties, repairs }, typed, edited);
  const receivedAt = isCalendarDate(chosenDate) ? chosenDate : today;
  const isLinked = warranty?.id === linkedId;
  return (
    <>
      {warranty && (
        <Suggestion
          icon={isLinked ? 'link' : CATEGORY_ICONS[warranty.category]}
          title={warranty.productName}
          detail={coverWhenReceivedText(warranty, receivedAt)}
          drawnDetail={<CoverWhenReceivedPill warranty={warranty} receivedAt={receivedAt} />}
          action={isLinked ? 'Unlink' : 'Link'}
          onPress={() => fillIn(form, 'warrantyId', isLinked ? '' : warranty.id)}
        />
      )}
      {lastRepair && (
        <Suggestion
          icon="time-outline"
          title={`In before as ${lastRepair.ticketNo}`}
          detail={joined([dateText(lastRepair.receivedAt), lastRepair.fault])}
          action="View"
          onPress={() => navigation.navigate('RepairDetail', { id: lastRepair.id })}
        />
      )}
    </>
  );
}
