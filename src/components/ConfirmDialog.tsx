import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { HeroIcon } from './HeroIcon';
import type { IconGlyph } from './Icon';
import { Introduction } from './Introduction';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  icon: IconGlyph;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
}

/** A dialog that is open while it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Overlay onClose={onCancel}>
      <View
        style={[
          styles.container,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <FadeInView style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Introduction
              image={<HeroIcon icon={icon} tone={tone} size={76} />}
              title={title}
              message={message}
            />
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={tone}
              isPending={isPending}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="plain"
              isDisabled={isPending}
              onPress={onCancel}
            />
          </View>
        </FadeInView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    paddingHorizontal: spacing.screen,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.screen, gap: spacing.lg },
  buttons: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
  },
}));
