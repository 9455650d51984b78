import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../theme/themes';
import { radii, sizes } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  /** A glyph, or one character such as an initial. */
  icon: IconGlyph | string;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {typeof icon === 'string' ? (
        <Text variant="bodyStrong" color={tone} allowFontScaling={false}>
          {icon}
        </Text>
      ) : (
        <Icon glyph={icon} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
