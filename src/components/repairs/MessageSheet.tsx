import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip, ChipRow } from '@/components/common/Chip';
import { TextField } from '@/components/fields/TextField';
import { HandOverButtons } from '@/components/overlays/HandOverButtons';
import { Sheet } from '@/components/overlays/Sheet';
import {
  likeliestTopic,
  messageText,
  messageTopics,
  type MessageTopic,
} from '@/domain/counter/messages';
import type { Repair } from '@/domain/model';
import { phoneText, smsLink } from '@/domain/phone';
import { useAppState, useConventions } from '@/hooks/useApp';
import { useSheet } from '@/hooks/useSheet';

export function MessageSheet({
  repair,
  onClosed,
}: {
  repair: Repair;
  onClosed: () => void;
}): ReactNode {
  const sheet = useSheet(onClosed);
  const settings = useAppState((state) => state.settings);
  const conventions = useConventions();
  const [topic, setTopic] = useState(likeliestTopic(repair));
  // Kept per topic, so that a look at another one loses no edit.
  const [edits, setEdits] = useState<Partial<Record<MessageTopic, string>>>({});
  const text = edits[topic] ?? messageText(repair, topic, settings, conventions);
  const openSms = (): Promise<unknown> => openURL(smsLink(repair.customerPhone, text, Platform.OS));

  return (
    <Sheet
      control={sheet}
      title="Message customer"
      hasUnsavedInput={Object.keys(edits).length > 0}
      footer={
        <HandOverButtons name="Message" text={text} openSms={openSms} onClose={sheet.close} />
      }
    >
      <AppText variant="secondary" tone="muted">
        To {phoneText(repair.customerPhone, conventions.country)}. You send it from the app that
        opens.
      </AppText>
      <ChipRow role="radiogroup" aria-label="Topic">
        {messageTopics(repair).map((each) => (
          <Chip
            key={each}
            role="radio"
            aria-checked={each === topic}
            label={each}
            inset
            icon={each === topic ? 'checkmark' : undefined}
            highlighted={each === topic}
            onPress={() => setTopic(each)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Message"
        value={text}
        onChangeText={(typed) => setEdits({ ...edits, [topic]: typed })}
        style={styles.text}
        multiline
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 132 },
});
