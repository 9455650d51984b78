import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { CodeEntryLayout } from '../../components/CodeEntryLayout';
import { Text } from '../../components/Text';
import { useSignInCode } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';

export function SignInCodeScreen({
  route,
}: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  return (
    <CodeEntryLayout
      entry={useSignInCode(email)}
      headerTitle="Sign in"
      icon={MailOpen}
      title="Check your email"
      recipient={email}
    >
      <Text variant="secondary" color="textSecondary" isCentered>
        Nothing yet? Look in your spam folder.
      </Text>
    </CodeEntryLayout>
  );
}
