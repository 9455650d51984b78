import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme/tokens';

const THUMB_SIZE = 24;
/** The number of screen reader swipes that cover the whole range, at most. */
const ACCESSIBLE_STEP_COUNT = 40;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  /** The thumb is drawn at value, so onValueChange must update it. */
  value: number;
  minimumValue: number;
  maximumValue: number;
  /** 0 is continuous. */
  step?: number;
  /** Read by screen readers: "300 m". */
  valueText: string;
  onValueChange: (value: number) => void;
  onSlidingStart?: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
}

/** The native slider handles the gesture. Its track and thumb differ by platform, so both are drawn here. */
export function Slider({
  label,
  valueText,
  ...sliderProps
}: SliderProps): ReactNode {
  const styles = useStyles();
  const { value, minimumValue, maximumValue, step } = sliderProps;
  const range = maximumValue - minimumValue;
  const fraction = range > 0 ? (value - minimumValue) / range : 0;

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const minDelta = range / ACCESSIBLE_STEP_COUNT;
    const delta = step ? Math.ceil(minDelta / step) * step : minDelta;
    const nextValue =
      nativeEvent.actionName === 'increment'
        ? Math.min(value + delta, maximumValue)
        : Math.max(value - delta, minimumValue);
    sliderProps.onSlidingStart?.(value);
    sliderProps.onValueChange(nextValue);
    sliderProps.onSlidingComplete?.(nextValue);
  }

  return (
    <View
      accessible
      // iOS derives no trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <View style={[styles.track, styles.filledTrack, { flex: fraction }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flex: 1 - fraction }]} />
      </View>
      <View aria-hidden>
        <NativeSlider
          {...sliderProps}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.input}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  input: { height: sizes.touchTarget },
  drawing: { flexDirection: 'row', alignItems: 'center' },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  filledTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    // Covers the rounded inner ends of both tracks.
    marginHorizontal: -3,
    zIndex: 1,
    pointerEvents: 'none',
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}`,
  },
}));
