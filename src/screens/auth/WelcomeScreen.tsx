import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { SvgXml } from 'react-native-svg';
import { LOGO_SVG, WELCOME_SVG } from '../../assets/brand';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useEmailForm } from '../../hooks/auth/useSignIn';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme/tokens';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompactWindow();
  const paddingBottom = useBottomPadding();
  const form = useEmailForm(email =>
    navigation.navigate('SignInCode', { email }),
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View aria-hidden style={styles.illustration}>
          <View style={StyleSheet.absoluteFill}>
            <SvgXml
              xml={WELCOME_SVG}
              width="100%"
              height="100%"
              preserveAspectRatio={
                isKeyboardVisible ? 'xMidYMin slice' : 'xMidYMid slice'
              }
            />
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom }]}>
          <View style={styles.brand}>
            <SvgXml xml={LOGO_SVG} width={24} height={28} />
            <Text variant="title" color="primary">
              Pipit
            </Text>
          </View>
          {!isKeyboardVisible && (
            <>
              <Text role="heading" variant={isCompact ? 'title' : 'display'}>
                {'Let them roam.\nStay close.'}
              </Text>
              {!isCompact && (
                <Text color="textSecondary" style={styles.description}>
                  See where your child is, talk any time, and know at once if
                  they need you.
                </Text>
              )}
            </>
          )}
          <TextField
            label="Email address"
            isLabelHidden
            icon={Mail}
            placeholder="Your email address"
            autoCapitalize="none"
            autoComplete="email"
            inputMode="email"
            enterKeyHint="go"
            {...form.inputProps}
          />
          <Button
            label={form.hasFailed ? 'Retry' : 'Sign in'}
            isPending={form.isPending}
            onPress={form.submitForm}
          />
          <Text variant="secondary" color="textSecondary" isCentered>
            We’ll email you a 6-digit code. No password.
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 100, marginBottom: -radii.sheet },
  panel: {
    padding: spacing.xl,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  description: { marginBottom: spacing.md },
}));
