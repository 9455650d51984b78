import type { ViewStyle } from 'react-native';
import type { Theme } from './themes';

/** Returns the fill, border and shadow of a control that floats above a map or a screen. */
export function getRaisedStyle({ colors, shadows }: Theme): ViewStyle {
  return {
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  };
}
