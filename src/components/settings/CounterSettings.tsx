import type { CountryCode } from 'libphonenumber-js';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/common/Card';
import { ActionRow } from '@/components/common/ListRow';
import { PickerField } from '@/components/fields/PickerField';
import type { FindOptions } from '@/components/fields/PickerSheet';
import type { Option } from '@/components/overlays/OptionRows';
import { countryName, currencyOf, deviceCountry } from '@/domain/countries';
import { dialCodeText } from '@/domain/phone';
import { findCountries } from '@/domain/search/countries';
import { joined } from '@/domain/text';
import { useAppState } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useAppNavigation } from '@/navigation/routes';

/** Empty follows the device. */
type CountryChoice = CountryCode | '';

function optionFor(value: CountryCode): Option<CountryChoice> {
  return {
    value,
    label: countryName(value),
    detail: joined([dialCodeText(value), currencyOf(value).code]),
  };
}

const find: FindOptions<CountryChoice> = (query, limit) => {
  const found = findCountries(query);
  return { options: found.slice(0, limit).map(optionFor), total: found.length };
};

export function CounterSettings(): ReactNode {
  const navigation = useAppNavigation();
  const { country, shopName } = useAppState((state) => state.settings);
  const fromDevice = useAppState((state) => deviceCountry(state.locale));
  const changeSettings = useChangeSettings();
  const automatic: Option<CountryChoice> = {
    value: '',
    label: 'Same as this phone',
    detail: countryName(fromDevice),
  };

  return (
    <RowsCard>
      <PickerField
        label="Country"
        current={country ? optionFor(country) : automatic}
        unset={automatic}
        options={find}
        onChange={(chosen) => void changeSettings({ country: chosen || null })}
        renderOpener={(open) => (
          <ActionRow
            icon="globe-outline"
            label="Country"
            caption="For phones and prices"
            value={countryName(country ?? fromDevice)}
            onPress={open}
          />
        )}
      />
      <ActionRow
        icon="storefront-outline"
        label="Shop details"
        caption={shopName || 'For slips, messages and ticket numbers'}
        onPress={() => navigation.navigate('ShopDetails')}
      />
    </RowsCard>
  );
}
