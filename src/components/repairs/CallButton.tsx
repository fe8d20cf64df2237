import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { callLink } from '@/domain/phone';
import { useCopy } from '@/hooks/useCopy';

export function CallButton({ e164, shown }: { e164: string; shown: string }): ReactNode {
  const copy = useCopy();
  const [hasNoDialer, setNoDialer] = useState(false);
  const close = (): void => setNoDialer(false);
  // `canOpenURL` says no on phones that can call, so the only reliable test is to try.
  const call = (): void => void openURL(callLink(e164)).catch(() => setNoDialer(true));
  return (
    <>
      <Button label="Call customer" icon="call-outline" look="tinted" grow={1} onPress={call} />
      {hasNoDialer && (
        <Dialog
          title="Couldn't open the dialer"
          message={`The number is ${shown}.`}
          onDismiss={close}
          buttons={
            <>
              <Button label="Close" look="outline" grow={1} onPress={close} />
              <Button
                label="Copy number"
                grow={1}
                onPress={() => void copy('Phone number', shown).then(close)}
              />
            </>
          }
        />
      )}
    </>
  );
}
