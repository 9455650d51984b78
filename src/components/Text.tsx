import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/themes';
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  typography,
  type TextVariant,
} from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
      )}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered ? styles.centered : styles.leading,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Keeps a right-to-left name aligned with the lines around it.
  leading: { textAlign: 'left' },
});
