import {
  MAX_GEOFENCE_RADIUS_M,
  MIN_GEOFENCE_RADIUS_M,
} from '@pipit/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../components/fields/Slider';
import { Text } from '../../components/Text';
import { formatRadius } from '../../format/geofence';
import { formatDistance } from '../../format/numbers';

const RADIUS_STEP_M = 50;

interface RadiusFieldProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusField({
  radiusM,
  onChange,
}: RadiusFieldProps): ReactNode {
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text variant="label" color="textSecondary">
          Radius
        </Text>
        <Text variant="bodyStrong">{formatRadius(radiusM)}</Text>
      </View>
      <View style={styles.slider}>
        <Slider
          label="Radius"
          value={radiusM}
          valueText={formatRadius(radiusM)}
          minimumValue={MIN_GEOFENCE_RADIUS_M}
          maximumValue={MAX_GEOFENCE_RADIUS_M}
          step={RADIUS_STEP_M}
          // The native slider computes in floating point, and the rules require an integer.
          onValueChange={value => onChange(Math.round(value))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {[MIN_GEOFENCE_RADIUS_M, MAX_GEOFENCE_RADIUS_M].map(limitM => (
          <Text key={limitM} variant="caption" color="textSecondary">
            {formatDistance(limitM)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { marginVertical: -5, zIndex: 1 },
});
