import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createThemedStyles } from '../contexts/ThemeContext';
import { FadeInView } from './FadeInView';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  /** Called on a press outside the content and on Android's back button. */
  onClose: () => void;
  /** While a request is pending, closing would look like cancelling it, so onClose is not called. */
  isPending?: boolean;
  children: ReactNode;
}

/**
 * The modal layer of dialogs and sheets. It is hidden while its screen is not
 * focused, so that it never covers an SOS.
 */
export function Overlay({
  onClose,
  isPending = false,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();

  function requestClose(): void {
    if (!isPending) {
      onClose();
    }
  }

  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <FadeInView style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.fill}
        onAccessibilityEscape={requestClose}
      >
        <GestureHandlerRootView style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
