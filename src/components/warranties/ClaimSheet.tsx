import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HandOverButtons } from '@/components/overlays/HandOverButtons';
import { Sheet } from '@/components/overlays/Sheet';
import type { Warranty } from '@/domain/model';
import { claimText } from '@/domain/warranty/wording';
import { paletteStyles } from '@/hooks/usePalette';
import { useSheet } from '@/hooks/useSheet';
import { RADIUS, SPACE } from '@/theme/metrics';

export function ClaimSheet({
  warranty,
  onClosed,
}: {
  warranty: Warranty;
  onClosed: () => void;
}): ReactNode {
  const styles = useStyles();
  const sheet = useSheet(onClosed);
  const text = claimText(warranty);
  return (
    <Sheet
      control={sheet}
      title="Claim details"
      footer={<HandOverButtons name="Claim details" text={text} onClose={sheet.close} />}
    >
      {/* It takes the focus so that a keyboard can scroll it. */}
      <View tabIndex={0} style={styles.preview}>
        <AppText variant="compact" selectable>
          {text}
        </AppText>
      </View>
    </Sheet>
  );
}

const useStyles = paletteStyles((palette) => ({
  preview: { padding: SPACE.card, borderRadius: RADIUS.card, backgroundColor: palette.inset },
}));
