import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldBoxStyles } from './Field';

interface PickerFieldProps {
  label: string;
  icon: IconGlyph;
  value?: string;
  placeholder?: string;
  hint?: string;
  errorMessage?: string;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  label,
  icon,
  value,
  placeholder,
  hint,
  errorMessage,
  onPress,
}: PickerFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={[boxStyles.box, errorMessage !== undefined && boxStyles.invalid]}
      >
        <Text
          color={value === undefined ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {value ?? placeholder}
        </Text>
        <Icon glyph={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
