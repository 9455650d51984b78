import { LOCATION_INTERVALS_MIN } from '@pipit/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Section } from '../../components/Section';
import { useLocationInterval } from '../../hooks/settings/useWatchSetting';
import { spacing } from '../../theme/tokens';
import { SettingNote } from './SettingNote';

const OPTIONS = LOCATION_INTERVALS_MIN.map(value => ({
  value,
  label: `${value} min`,
}));

export function LocationIntervalSection({
  watchId,
}: {
  watchId: string;
}): ReactNode {
  const { value, status, changeValue } = useLocationInterval(watchId);
  return (
    <Section title="Location updates">
      <Card style={styles.card}>
        <SegmentedControl
          label="Location updates"
          options={OPTIONS}
          value={value}
          isDisabled={status === 'saving'}
          onChange={changeValue}
        />
        <View style={styles.note}>
          <SettingNote
            status={status}
            syncedText="More often uses more battery."
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
