import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import {
  ConfirmationButtons,
  ConfirmationContent,
  type ConfirmationProps,
} from './Confirmation';
import { DividedScrollView } from './DividedScrollView';
import { FadeInView } from './FadeInView';
import { Overlay } from './Overlay';

/** A dialog that is open while it is mounted. */
export function ConfirmDialog(props: ConfirmationProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isPending={props.isPending} onClose={props.onCancel}>
      <View
        style={[
          styles.container,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <FadeInView style={styles.dialog}>
          <DividedScrollView
            hasFooter
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <ConfirmationContent {...props} />
          </DividedScrollView>
          <View style={styles.buttons}>
            <ConfirmationButtons {...props} />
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
