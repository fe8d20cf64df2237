import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Segments } from '@/components/fields/Segments';
import type { Option } from '@/components/overlays/OptionRows';
import type { ThemeChoice } from '@/domain/model';
import { useAppState } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';

const THEME_OPTIONS: Option<ThemeChoice>[] = [
  { value: 'system', label: 'System', icon: 'contrast' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppearanceSettings(): ReactNode {
  const choice = useAppState((state) => state.settings.theme);
  const changeSettings = useChangeSettings();
  return (
    <Card style={styles.card}>
      <Segments
        label="Appearance"
        options={THEME_OPTIONS}
        value={choice}
        onChange={(theme) => void changeSettings({ theme })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
});
