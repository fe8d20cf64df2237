import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormText } from '@/components/fields/FormText';
import { preloadCustomerIndex, suggestCustomers, type Customer } from '@/domain/counter/customers';
import { dialCodeText, phoneText } from '@/domain/phone';
import { counted } from '@/domain/text';
import { useAppState, useConventions } from '@/hooks/useApp';
import { useIndexPreload } from '@/hooks/useIndexPreload';

import { fillIn, type RepairForm } from './repairForm';
import { Suggestion } from './Suggestion';

type CustomerField = 'customerName' | 'customerPhone';

interface SuggestionsProps {
  form: RepairForm;
  field: CustomerField;
  onChoose: (customer: Customer) => void;
}

function ReturningCustomers({ form, field, onChoose }: SuggestionsProps): ReactNode {
  const { country } = useConventions();
  const repairs = useAppState((state) => state.repairs);
  const typed = useWatch({ control: form.control, name: field });
  const customers = useMemo(() => suggestCustomers(repairs, typed), [repairs, typed]);
  return customers.map((customer, index) => (
    <Suggestion
      key={index}
      icon="person-outline"
      title={customer.name}
      detail={`${phoneText(customer.phone, country)} · ${counted(customer.jobCount, 'job')}`}
      onPress={() => onChoose(customer)}
    />
  ));
}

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

  const choose = ({ name, phone }: Customer): void => {
    fillIn(form, 'customerName', name);
    fillIn(form, 'customerPhone', phoneText(phone, country));
    setLastTyped(null);
    form.setFocus(form.getValues('itemDescription') === '' ? 'itemDescription' : 'fault');
  };
  const suggestionsUnder = (field: CustomerField): ReactNode =>
    field === lastTyped && <ReturningCustomers form={form} field={field} onChoose={choose} />;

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
      {suggestionsUnder('customerName')}
      <FormText
        form={form}
        name="customerPhone"
        next="itemDescription"
        label="Customer phone"
        onTyped={() => setLastTyped('customerPhone')}
        suffix={dialCodeText(country)}
        inputMode="tel"
      />
      {suggestionsUnder('customerPhone')}
    </>
  );
}
