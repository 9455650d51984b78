import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { ANIMATION_DURATION_MS, radii, spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  title?: string;
  canSwipeToClose?: boolean;
  /** The sheet cannot be closed while a request is pending. */
  isPending?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content must include a button that closes it. */
export function Sheet({
  title,
  canSwipeToClose = true,
  isPending = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isPending={isPending} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={canSwipeToClose && !isPending}
        topInset={insets.top}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={styles.sheet}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            {title !== undefined && (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.controlTrack,
  },
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
}));
