import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The row that every header is laid out in. Touches between its children pass through. */
export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
  );
}

interface HeaderProps {
  title: string;
  /** An IconButton at the trailing edge. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, action }: HeaderProps): ReactNode {
  return (
    <HeaderRow>
      <BackButton />
      <Text
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </HeaderRow>
  );
}

/** The header of a tab. */
export function LargeHeader({
  title,
  caption,
  action,
}: HeaderProps & { caption?: string }): ReactNode {
  return (
    <View style={[styles.row, styles.largeRow]}>
      <View style={styles.title}>
        {caption !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  largeRow: { minHeight: 72 },
  title: { flex: 1, minWidth: 0 },
  action: { minWidth: sizes.touchTarget },
});
