import { useState, type ReactNode } from 'react';
import { Share } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useCopy } from '@/hooks/useCopy';

interface HandOverButtonsProps {
  name: string;
  text: string;
  openSms?: () => Promise<unknown>;
  onClose: () => void;
}

/** Passes text to another app. What happens to it there is unknown, so nothing says "sent". */
export function HandOverButtons({ name, text, openSms, onClose }: HandOverButtonsProps): ReactNode {
  const copy = useCopy();
  const [unavailable, setUnavailable] = useState<string | null>(null);
  const disabled = text.trim() === '';

  const handOver = async (target: string, open: () => Promise<unknown>): Promise<void> => {
    setUnavailable(null);
    try {
      await open();
    } catch {
      setUnavailable(target);
    }
  };

  return (
    <>
      {unavailable && (
        <Notice
          kind="error"
          text={`Couldn't open ${unavailable}. You can copy the text instead.`}
        />
      )}
      <ButtonRow>
        <Button
          label="Share"
          icon="share-outline"
          look="tinted"
          grow={1}
          disabled={disabled}
          onPress={() => void handOver('the share sheet', () => Share.share({ message: text }))}
        />
        <Button
          label="Copy"
          icon="copy-outline"
          look="tinted"
          grow={1}
          disabled={disabled}
          onPress={() => void copy(name, text).then(onClose)}
        />
      </ButtonRow>
      <ButtonRow>
        <Button label="Close" look="outline" grow={1} onPress={onClose} />
        {openSms && (
          <Button
            label="Open in SMS app"
            grow={2}
            disabled={disabled}
            onPress={() => void handOver('the SMS app', openSms)}
          />
        )}
      </ButtonRow>
    </>
  );
}
