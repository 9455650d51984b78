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
  children: ReactNode;
}

/**
 * The modal layer of dialogs and sheets. It is hidden while its screen is not
 * focused, so that it never covers an SOS.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <FadeInView style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.fill}
        onAccessibilityEscape={onClose}
      >
        <GestureHandlerRootView style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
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
