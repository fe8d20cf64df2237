import { useCallback, useState, type ReactNode } from 'react';

import { FormText } from '@/components/fields/FormText';
import { preloadCustomerIndex, type Customer } from '@/domain/counter/customers';
import { dialCodeText, phoneText } from '@/domain/phone';
import { useConventions } from '@/hooks/useApp';
import { useIndexPreload } from '@/hooks/useIndexPreload';

import { CustomerSuggestions, type CustomerField } from './CustomerSuggestions';
import { fillIn, type RepairForm } from './repairForm';

export function CustomerFields({
  form,
  autoFocus,
}: {
  form: RepairForm;
  autoFocus: boolean;
}): ReactNode {
  const { country } = useConventions();
  const [lastTyped, setLastTyped] = useState<CustomerField | null>(null);
  useIndexPreload(preloadCustomerIndex);

  const selectCustomer = useCallback(
    ({ name, phone }: Customer): void => {
      fillIn(form, 'customerName', name);
      fillIn(form, 'customerPhone', phoneText(phone, country));
      setLastTyped(null);
      form.setFocus(form.getValues('itemDescription') === '' ? 'itemDescription' : 'fault');
    },
    [form, country],
  );
  const renderSuggestions = (field: CustomerField): ReactNode =>
    field === lastTyped && (
      <CustomerSuggestions form={form} field={field} onSelect={selectCustomer} />
    );

  return (
    <>
      <FormText
        form={form}
        name="customerName"
        next="customerPhone"
        label="Customer name"
        onTyped={() => setLastTyped('customerName')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {renderSuggestions('customerName')}
      <FormText
        form={form}
        name="customerPhone"
        next="itemDescription"
        label="Customer phone"
        onTyped={() => setLastTyped('customerPhone')}
        suffix={dialCodeText(country)}
        inputMode="tel"
      />
      {renderSuggestions('customerPhone')}
    </>
  );
}
