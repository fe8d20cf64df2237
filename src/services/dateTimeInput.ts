import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CalendarDate } from '@/domain/model';

/** A control that draws its children and opens the system's date or time picker. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty while nothing is chosen. */
  value: string;
  /** The value as it is shown, for a screen reader. */
  valueText: string;
  latestDate?: CalendarDate;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
