import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Stack';
import { BareInput } from '@/components/fields/BareInput';
import { FieldError, useInputBox } from '@/components/fields/FieldFrame';
import { SOON_WINDOW, soonWindowField } from '@/domain/settings';
import { useAppState } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { FONT } from '@/theme/typography';

const LABEL = 'Expiring-soon window';

export function SoonWindowRow(): ReactNode {
  const stored = useAppState((state) => state.settings.soonWindowDays);
  const changeSettings = useChangeSettings();
  // What the box shows until it is stored. Quick taps on a stepper build on it.
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [isFocused, setFocused] = useState(false);
  const box = useInputBox({ error, isFocused });
  const days = soonWindowField.safeParse(draft ?? stored).data ?? stored;

  async function save(typed: string | null): Promise<void> {
    if (typed === null) return;
    const reading = soonWindowField.safeParse(typed);
    setDraft(typed);
    setError(reading.error?.issues[0]?.message);
    if (!reading.success) return;
    await changeSettings({ soonWindowDays: reading.data });
    setDraft((latest) => (latest === typed ? null : latest));
  }

  // Android's back button closes the keyboard without a blur.
  const saveDraft = useEffectEvent(() => void save(draft));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => saveDraft());
    return () => subscription.remove();
  }, []);

  return (
    <>
      <ListRow
        icon="hourglass-outline"
        label={LABEL}
        caption={`${SOON_WINDOW.min} to ${SOON_WINDOW.max} days`}
      >
        <Row gap={0} style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            size={28}
            tone="accent"
            label="One day less"
            disabled={days <= SOON_WINDOW.min}
            onPress={() => void save(String(days - 1))}
          />
          <View style={[box, styles.box]}>
            <BareInput
              aria-label={LABEL}
              aria-invalid={error !== undefined}
              value={draft ?? String(stored)}
              onChangeText={setDraft}
              onFocus={() => setFocused(true)}
              onBlur={() => {
                setFocused(false);
                void save(draft);
              }}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              maxFontSizeMultiplier={2}
              style={styles.input}
            />
          </View>
          <IconButton
            icon="add-circle-outline"
            size={28}
            tone="accent"
            label="One day more"
            disabled={days >= SOON_WINDOW.max}
            onPress={() => void save(String(days + 1))}
          />
        </Row>
      </ListRow>
      {error && (
        <View style={styles.error}>
          <FieldError text={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginEnd: -9 },
  box: { width: 48 },
  input: { paddingHorizontal: 0, textAlign: 'center', fontFamily: FONT.bold },
  error: { paddingBottom: 10 },
});
