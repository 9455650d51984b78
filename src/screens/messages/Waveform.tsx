import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../theme/themes';
import { radii } from '../../theme/tokens';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** Measured levels in [0, 1]. Without any, a plain progress bar is drawn. */
  levels: readonly number[];
  /** The fraction, from 0 to 1, that is drawn in the full color. */
  progress: number;
  color: ColorName;
}

/** The rules cannot check the values in a list, so level may be out of range or NaN. */
function getBarHeight(level: number): number {
  return Math.max(MIN_BAR_HEIGHT, Math.min(level || 0, 1) * MAX_BAR_HEIGHT);
}

export function Waveform({
  levels,
  progress,
  color,
}: WaveformProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  if (levels.length === 0) {
    return (
      <View aria-hidden style={styles.container}>
        <View style={[styles.line, styles.dimmed, { backgroundColor }]} />
        <View
          style={[
            styles.line,
            { backgroundColor, width: `${100 * progress}%` },
          ]}
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.container}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: getBarHeight(level) },
            index >= progress * levels.length && styles.dimmed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
  },
  bar: { width: 3, flexShrink: 1, borderRadius: radii.pill },
  line: {
    position: 'absolute',
    width: '100%',
    height: MIN_BAR_HEIGHT,
    borderRadius: radii.pill,
  },
  dimmed: { opacity: 0.3 },
});
