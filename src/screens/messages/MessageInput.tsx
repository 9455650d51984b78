import { MAX_MESSAGE_LENGTH } from '@pipit/domain/limits';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { ComposerState } from '../../hooks/messages/useComposer';
import { MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme/tokens';

const MAX_INPUT_HEIGHT = 130;
/** A longer nickname would wrap the placeholder on a small phone. */
const MAX_PLACEHOLDER_NAME_LENGTH = 9;

interface MessageInputProps {
  nickname: string;
  composer: ComposerState;
}

/** It has no maxLength, which would cut pasted text without notice. */
export function MessageInput({
  nickname,
  composer,
}: MessageInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const isTooLong = composer.errorMessage !== undefined;
  const label = `Message ${nickname}`;
  return (
    <View style={[styles.box, isTooLong && styles.invalid]}>
      <TextInput
        aria-label={label}
        placeholder={
          nickname.length <= MAX_PLACEHOLDER_NAME_LENGTH ? label : 'Message'
        }
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectionColor={colors.focus}
        multiline
        value={composer.text}
        onChangeText={composer.setText}
        style={styles.input}
      />
      <Text
        variant="caption"
        color={isTooLong ? 'danger' : 'textSecondary'}
        aria-label={`${composer.length} of ${MAX_MESSAGE_LENGTH} characters`}
      >
        {`${composer.length}/${MAX_MESSAGE_LENGTH}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: sizes.field,
    paddingRight: 14,
    borderRadius: sizes.field / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    flexDirection: 'row',
    alignItems: 'center',
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 14,
    paddingBottom: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
