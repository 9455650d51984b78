import type { Coordinate } from '@pipit/domain/types/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { getRaisedStyle } from '../../theme/raisedStyle';
import type { Tone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';

const MARKER_SIZE = { width: 190, height: 48 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface MapLabelProps {
  coordinate: Coordinate;
  icon: IconGlyph;
  tone: Tone;
  label: string;
}

export function MapLabel({
  coordinate,
  icon,
  tone,
  label,
}: MapLabelProps): ReactNode {
  const { map } = useAdapters();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <map.Marker
      coordinate={coordinate}
      size={MARKER_SIZE}
      anchor={CENTER_ANCHOR}
      contentKey={[colorScheme, icon.displayName, tone, label].join()}
      zIndex={3}
    >
      <View style={styles.box}>
        <View style={styles.pill}>
          <Icon glyph={icon} size={15} color={tone} />
          <Text
            variant="badge"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      </View>
    </map.Marker>
  );
}

const useStyles = createThemedStyles(theme => ({
  box: {
    ...MARKER_SIZE,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    ...getRaisedStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
}));
