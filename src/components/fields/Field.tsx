import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface FieldProps {
  label?: string;
  /** Shown under the control while there is no errorMessage. */
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Lays out a control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {errorMessage !== undefined ? (
        <FieldError message={errorMessage} />
      ) : (
        hint !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    // iOS ignores aria-live.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon glyph={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});

/** The box of every control that looks like a text field. */
export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focused: { borderColor: colors.focus, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
}));
