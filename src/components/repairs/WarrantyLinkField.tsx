import { useCallback, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { PickerField } from '@/components/fields/PickerField';
import type { FindOptions } from '@/components/fields/PickerSheet';
import type { Option } from '@/components/overlays/OptionRows';
import { CATEGORY_ICONS } from '@/components/warranties/categories';
import { dateText } from '@/domain/dates';
import type { Warranty } from '@/domain/model';
import { findWarranties } from '@/domain/search/search';
import { joined } from '@/domain/text';
import { useAppState, useOutlook, useWarranty } from '@/hooks/useApp';

import type { RepairForm } from './repairForm';

const NO_LINK: Option<string> = { value: '', label: 'None' };

function optionFor(warranty: Warranty): Option<string> {
  return {
    value: warranty.id,
    label: warranty.productName,
    detail: joined([
      warranty.serialNumber ?? warranty.imei1 ?? warranty.manufacturer,
      `bought ${dateText(warranty.purchaseDate)}`,
    ]),
    icon: CATEGORY_ICONS[warranty.category],
  };
}

export function WarrantyLinkField({ form }: { form: RepairForm }): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'warrantyId' }).field;
  const linked = useWarranty(value);
  const warranties = useAppState((state) => state.warranties);
  const outlook = useOutlook();

  const find = useCallback<FindOptions<string>>(
    (query, limit) => {
      const found = findWarranties(warranties, query, outlook);
      return { options: found.slice(0, limit).map(optionFor), total: found.length };
    },
    [warranties, outlook],
  );

  return (
    <PickerField
      label="Linked warranty"
      current={linked ? optionFor(linked) : NO_LINK}
      unset={NO_LINK}
      options={find}
      onChange={onChange}
    />
  );
}
