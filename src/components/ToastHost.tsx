import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useHostedToast } from '../contexts/ToastContext';
import { getRaisedStyle } from '../theme/raisedStyle';
import { radii, spacing } from '../theme/tokens';
import { FadeInView } from './FadeInView';
import { IconTile } from './IconTile';
import { Text } from './Text';

const TONE_ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };

/** Shows the current toast at the top edge, where the keyboard cannot cover it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useHostedToast();
  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top }]}>
      <FadeInView key={toast.message} role="alert" style={styles.toast}>
        <IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} />
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </FadeInView>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    padding: spacing.sm,
    borderRadius: radii.card,
    ...getRaisedStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flex: 1 },
}));
