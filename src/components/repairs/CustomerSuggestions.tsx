import { memo, useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { suggestCustomers, type Customer } from '@/domain/counter/customers';
import { phoneText } from '@/domain/phone';
import { counted } from '@/domain/text';
import { useConventions } from '@/hooks/useApp';

import type { RepairForm } from './repairForm';
import { Suggestion } from './Suggestion';
import { useRepairsSnapshot } from './useRepairsSnapshot';

export type CustomerField = 'customerName' | 'customerPhone';

interface SuggestionListProps {
  query: string;
  onSelect: (customer: Customer) => void;
}

const SuggestionList = memo(function SuggestionList({
  query,
  onSelect,
}: SuggestionListProps): ReactNode {
  const { country } = useConventions();
  const repairs = useRepairsSnapshot();
  return suggestCustomers(repairs, query).map((customer, index) => (
    <Suggestion
      key={index}
      icon="person-outline"
      title={customer.name}
      detail={`${phoneText(customer.phone, country)} · ${counted(customer.jobCount, 'job')}`}
      onPress={() => onSelect(customer)}
    />
  ));
});

interface CustomerSuggestionsProps {
  form: RepairForm;
  field: CustomerField;
  onSelect: (customer: Customer) => void;
}

/** The lookup is deferred, so the text input shows each keystroke before the suggestions update. */
export function CustomerSuggestions({
  form,
  field,
  onSelect,
}: CustomerSuggestionsProps): ReactNode {
  const query = useDeferredValue(useWatch({ control: form.control, name: field }));
  return <SuggestionList query={query} onSelect={onSelect} />;
}
