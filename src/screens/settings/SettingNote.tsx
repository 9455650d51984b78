import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { SettingStatus } from '../../hooks/settings/useWatchSetting';

interface SettingNoteProps {
  status: SettingStatus;
  /** Shown once the watch has the setting. */
  syncedText: string;
}

export function SettingNote({
  status,
  syncedText,
}: SettingNoteProps): ReactNode {
  const texts = {
    saving: 'Saving…',
    pending: 'Saved, waiting for the watch',
    synced: syncedText,
  };
  const isPending = status === 'pending';
  return (
    <View aria-live="polite" style={styles.note}>
      {isPending && <Icon glyph={Clock} size={16} color="warning" />}
      <Text
        variant="secondary"
        color={isPending ? 'warning' : 'textSecondary'}
        style={styles.text}
      >
        {texts[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
