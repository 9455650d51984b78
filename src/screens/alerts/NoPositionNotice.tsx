import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { HeroIcon } from '../../components/HeroIcon';
import { Text } from '../../components/Text';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import type { Tone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

interface NoPositionNoticeProps {
  message: string;
  tone: Tone;
}

/** Fills the space of the map. */
export function NoPositionNotice({
  message,
  tone,
}: NoPositionNoticeProps): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
      <HeroIcon icon={MapPinOff} tone={tone} />
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        color="textSecondary"
        isCentered
      >
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
    gap: spacing.md,
  },
});
