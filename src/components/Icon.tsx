import type Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/themes';

export type IconGlyph = typeof Bell;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
