import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Returns the padding that keeps content clear of the home bar, unless the keyboard or the tab bar covers it. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  return isInTab || isKeyboardVisible
    ? spacing.lg
    : Math.max(insets.bottom + spacing.xs, spacing.lg);
}
