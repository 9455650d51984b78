import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { FadeInView } from '../../../components/FadeInView';
import { Overlay } from '../../../components/Overlay';
import { Text } from '../../../components/Text';
import { createThemedStyles, useTheme } from '../../../contexts/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import type { DateTimePickerProps } from '../../adapters';

/** Does not use Sheet, whose pan gesture would compete with the picker's wheels. */
export function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Overlay onClose={onCancel}>
      <FadeInView style={styles.panel}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <NativeDateTimePicker
          accessibilityLabel={title}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          themeVariant={colorScheme}
          accentColor={colors.primary}
          style={styles.picker}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
        <View style={[styles.buttons, { paddingBottom }]}>
          <Button
            label="Cancel"
            variant="tinted"
            style={styles.button}
            onPress={onCancel}
          />
          <Button
            label="Done"
            style={styles.button}
            onPress={() => onConfirm(selectedValue)}
          />
        </View>
      </FadeInView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    marginTop: 'auto',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));
