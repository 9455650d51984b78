import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/fields/Toggle';
import { Text } from '../../components/Text';
import type { WatchSetting } from '../../hooks/settings/useWatchSetting';
import { spacing } from '../../theme/tokens';
import { SettingNote } from './SettingNote';

interface SettingToggleCardProps {
  label: string;
  description: string;
  setting: Pick<WatchSetting<boolean>, 'value' | 'status'>;
  isReadOnly?: boolean;
  onChange: (value: boolean) => void;
}

export function SettingToggleCard({
  label,
  description,
  setting,
  isReadOnly = false,
  onChange,
}: SettingToggleCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        <SettingNote status={setting.status} syncedText={description} />
      </View>
      <Toggle
        label={label}
        value={setting.value}
        isDisabled={isReadOnly || setting.status === 'saving'}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
});
