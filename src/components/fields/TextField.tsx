import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { MAX_FONT_SCALE, sizes, typography } from '../../theme/tokens';
import { Icon, type IconGlyph } from '../Icon';
import { Field, useFieldBoxStyles } from './Field';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** Keeps label for screen readers only; set a placeholder instead. */
  isLabelHidden?: boolean;
  icon?: IconGlyph;
  hint?: string;
  errorMessage?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={errorMessage}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          errorMessage !== undefined && boxStyles.invalid,
        ]}
      >
        {icon && <Icon glyph={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.focus}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
