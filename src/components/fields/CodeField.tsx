import { extractDigits } from '@pipit/domain/input/characters';
import { VERIFICATION_CODE_LENGTH } from '@pipit/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Field, useFieldBoxStyles } from './Field';

interface CodeFieldProps {
  value: string;
  errorMessage?: string;
  onChange: (digits: string) => void;
}

/** A pasted whole code replaces the digits that were already typed. */
function getNextCode(currentCode: string, text: string): string {
  const appendedDigits = extractDigits(text.slice(currentCode.length));
  const digits =
    appendedDigits.length >= VERIFICATION_CODE_LENGTH
      ? appendedDigits
      : extractDigits(text);
  return digits.slice(0, VERIFICATION_CODE_LENGTH);
}

/** One text input lies over the digit boxes, so that paste and autofill deliver the whole code. */
export function CodeField({
  value,
  errorMessage,
  onChange,
}: CodeFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={styles.digits}>
          {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.digit,
                index === value.length && boxStyles.focused,
                errorMessage !== undefined && boxStyles.invalid,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={`${VERIFICATION_CODE_LENGTH}-digit code`}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={text => onChange(getNextCode(value, text))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', gap: spacing.sm },
  digit: {
    flex: 1,
    minHeight: 58,
    borderRadius: radii.tile,
    paddingHorizontal: 0,
    justifyContent: 'center',
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
