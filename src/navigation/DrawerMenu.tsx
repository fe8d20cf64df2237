import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { CountBadge } from '@/components/common/CountBadge';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { countStages } from '@/domain/repair/lists';
import { numberText } from '@/domain/text';
import { useAppState, useExpiringSoonCount } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

import { DrawerEntry, type Tally } from './DrawerEntry';
import { DrawerSide } from './DrawerSide';
import { SECTIONS, type Section } from './routes';

function useTallies(): Partial<Record<Section, Tally>> {
  const soon = useExpiringSoonCount();
  const open = useAppState(({ repairs }) => repairs.size - countStages(repairs).Delivered);
  const openText = `${numberText(open)} open`;
  const openLabel = (
    <AppText variant="secondary" weight="semibold" tone="muted">
      {openText}
    </AppText>
  );
  return {
    ...(open > 0 && { Repairs: { shown: openLabel, spoken: openText } }),
    ...(soon > 0 && {
      Alerts: { shown: <CountBadge count={soon} />, spoken: `${numberText(soon)} expiring soon` },
    }),
  };
}

interface DrawerMenuProps {
  current: Section;
  onChoose: (section: Section) => void;
}

export function DrawerMenu({ current, onChoose }: DrawerMenuProps): ReactNode {
  const palette = usePalette();
  const { top, bottom, left } = useSafeAreaInsets();
  const tallies = useTallies();
  const isOpen = useDrawerStatus() === 'open';
  const currentEntry = useRef<View>(null);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    currentEntry.current?.focus();
  }, [isOpen]);

  return (
    <DrawerSide side="menu">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.menu,
          { paddingTop: top, paddingBottom: bottom, marginLeft: left },
        ]}
      >
        <Row gap={12} style={styles.brand}>
          <BrandMark size={48} />
          <Column fill>
            <AppText variant="recordTitle" numberOfLines={1} adjustsFontSizeToFit>
              Covermend
            </AppText>
            <AppText variant="secondary" tone="muted">
              Warranties and repairs
            </AppText>
          </Column>
        </Row>
        <Column role="navigation" gap={2}>
          {SECTIONS.map((section) => (
            <DrawerEntry
              key={section}
              ref={section === current ? currentEntry : undefined}
              section={section}
              isCurrent={section === current}
              tally={tallies[section]}
              onPress={() => onChoose(section)}
            />
          ))}
        </Column>
        <Row style={styles.foot}>
          <Icon name="lock-closed-outline" size={14} color={palette.faint} />
          <AppText variant="caption" tone="faint">
            Everything stays on this phone
          </AppText>
        </Row>
      </ScrollView>
    </DrawerSide>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, paddingHorizontal: 12 },
  brand: { paddingHorizontal: 12, paddingVertical: 26 },
  foot: { marginTop: 'auto', paddingHorizontal: 14, paddingVertical: 24 },
});
