import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { DateTimeInputProps } from '@/services/dateTimeInput';
import { RADIUS } from '@/theme/metrics';
import { TYPE } from '@/theme/typography';

const COVERING: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 12px',
  border: 0,
  borderRadius: RADIUS.input,
  fontFamily: TYPE.body.fontFamily,
  fontSize: TYPE.body.fontSize,
  cursor: 'pointer',
};

/** The browser's input lies unseen over the app's own drawing, and shows itself to a keyboard. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  latestDate,
  onChange,
  style,
  children,
}: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  const [isTyping, setTyping] = useState(false);
  // A setting comes back only once it is stored, which would undo the next keystroke.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <View style={style}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={draft ?? value}
        max={latestDate}
        onChange={({ target }) => {
          setDraft(target.value);
          if (target.value !== '' || mode === 'date') onChange(target.value);
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          setDraft(null);
        }}
        style={{
          ...COVERING,
          opacity: isTyping ? 1 : 0,
          color: palette.text,
          background: palette.card,
        }}
      />
    </View>
  );
}
