import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { OptionRows, type Option } from '@/components/overlays/OptionRows';
import { Sheet } from '@/components/overlays/Sheet';
import { counted, numberText } from '@/domain/text';
import { useSheet } from '@/hooks/useSheet';

import { NativePicker, PICKER_IS_WHEEL } from './NativePicker';
import { TextField } from './TextField';

/** The native picker cannot hold thousands of items. */
const MOST_MATCHES = 50;
/** Where the picker is a closed list, this many options also stand open for a single tap. */
const OPEN_ROWS = 5;

export type FindOptions<Value> = (
  query: string,
  limit: number,
) => { options: Option<Value>[]; total: number };

export interface PickerProps<Value> {
  label: string;
  current: Option<Value>;
  /** The option that stands for no choice. It comes first until something is typed. */
  unset?: Option<Value>;
  /** A short list, or a way to search a long one. */
  options: readonly Option<Value>[] | FindOptions<Value>;
  onChange: (value: Value) => void;
}

function matchesText(total: number): string {
  if (total === 0) return 'Nothing matches';
  if (total <= MOST_MATCHES) return counted(total, 'match', 'matches');
  return `First ${MOST_MATCHES} of ${numberText(total)}. Type to narrow them down.`;
}

export function PickerSheet<Value extends string>({
  label,
  current,
  unset,
  options,
  onChange,
  onClosed,
}: PickerProps<Value> & { onClosed: () => void }): ReactNode {
  const sheet = useSheet(onClosed);
  const [query, setQuery] = useState('');
  const [turnedTo, setTurnedTo] = useState<Value | null>(current.value);

  const found = useMemo(
    () => (typeof options === 'function' ? options(query, MOST_MATCHES) : { options, total: null }),
    [options, query],
  );
  const matches = unset && query.trim() === '' ? [unset, ...found.options] : found.options;
  const offered = matches.some(({ value }) => value === current.value)
    ? matches
    : [...matches, current];
  const candidate = turnedTo ?? offered[0]?.value ?? current.value;

  const choose = (value: Value): void => {
    onChange(value);
    sheet.close();
  };
  const find = (typed: string): void => {
    setQuery(typed);
    setTurnedTo(typed.trim() === '' ? current.value : null);
  };
  const face = { label: 'More choices' };

  return (
    <Sheet
      control={sheet}
      title={label}
      footer={
        <ButtonRow>
          <Button label="Cancel" look="outline" grow={1} onPress={sheet.close} />
          {PICKER_IS_WHEEL && <Button label="Done" grow={3} onPress={() => choose(candidate)} />}
        </ButtonRow>
      }
    >
      {found.total !== null && (
        <TextField
          label="Find"
          placeholder="Start typing"
          value={query}
          onChangeText={find}
          onSubmitEditing={() => choose(candidate)}
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {found.total !== null && (query !== '' || found.total > MOST_MATCHES) && (
        <View aria-live="polite" collapsable={false}>
          <AppText variant="caption" tone="muted">
            {matchesText(found.total)}
          </AppText>
        </View>
      )}
      {PICKER_IS_WHEEL ? (
        <NativePicker
          label={label}
          face={face}
          options={offered}
          value={candidate}
          onChange={setTurnedTo}
        />
      ) : (
        <>
          <OptionRows
            label="Best matches"
            options={offered.slice(0, OPEN_ROWS)}
            value={current.value}
            onChange={choose}
          />
          {offered.length > OPEN_ROWS && (
            <NativePicker
              label={face.label}
              face={face}
              options={offered}
              value={current.value}
              onChange={choose}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
