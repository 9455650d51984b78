import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconGlyph | string;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Short text at the trailing edge. */
  value?: string;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  /** Replaces the title, subtitle and value of a pressable row for screen readers. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  accessory,
  isDestructive = false,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const hasChevron =
    onPress !== undefined && accessory === undefined && value === undefined;
  const content = (
    <>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? (
        <Icon glyph={ChevronRight} color="textSecondary" />
      ) : (
        accessory
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={
        accessibilityLabel ??
        [title, subtitle, value].filter(Boolean).join(', ')
      }
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
