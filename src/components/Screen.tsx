import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { spacing } from '../theme/tokens';
import { DividedScrollView } from './DividedScrollView';
import { Gradient } from './Gradient';

interface ScreenProps {
  header: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for children that scroll themselves; they then apply their own padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  return (
    <View style={styles.fill}>
      <Gradient name="backdrop" />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop }]}
      >
        {header}
        {isScrollable ? (
          <DividedScrollView
            hasFooter={Boolean(footer)}
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom },
            ]}
          >
            {children}
          </DividedScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    gap: spacing.xs,
  },
});
