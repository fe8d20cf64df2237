import { useMemo, type ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { FormScreen } from '@/components/fields/FormScreen';
import { FormText } from '@/components/fields/FormText';
import { SHOP_LIMITS, shopFormSchema } from '@/domain/settings';
import { useActions, useAppState } from '@/hooks/useApp';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { ScreenProps } from '@/navigation/routes';

export function ShopDetailsScreen({ navigation }: ScreenProps<'ShopDetails'>): ReactNode {
  const { changeSettings } = useActions();
  const showSnackbar = useSnackbar();
  const { shopName, shopPhone, shopTerms, nextTicketSeq } = useAppState((state) => state.settings);
  const schema = useMemo(() => shopFormSchema(nextTicketSeq), [nextTicketSeq]);
  const form = useValidatedForm(schema, {
    shopName,
    shopPhone,
    shopTerms,
    nextTicketSeq: String(nextTicketSeq),
  });

  const showSaved = (): void => {
    showSnackbar('Shop details saved');
    navigation.goBack();
  };

  return (
    <FormScreen title="Shop details" form={form} save={changeSettings} onSaved={showSaved}>
      <AppText variant="compact" tone="muted">
        Your name and phone go on slips and at the end of messages.
      </AppText>
      <FormText
        form={form}
        name="shopName"
        next="shopPhone"
        label="Shop name"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormText
        form={form}
        name="shopPhone"
        next="shopTerms"
        label="Shop phone"
        placeholder="Optional"
        inputMode="tel"
      />
      <FormText
        form={form}
        name="shopTerms"
        label="Terms"
        placeholder="Optional"
        hint="Printed on the slip, above the signature."
        limit={SHOP_LIMITS.shopTerms}
        multiline
      />
      <FormText
        form={form}
        name="nextTicketSeq"
        label="Next ticket number"
        prefix="R-"
        hint="Raise it to carry on from a paper book. Once saved it can't be lowered."
        inputMode="numeric"
      />
    </FormScreen>
  );
}
