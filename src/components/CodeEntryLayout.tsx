import { VERIFICATION_CODE_LENGTH } from '@pipit/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTimer } from '../format/time';
import type { CodeEntry } from '../hooks/useCodeEntry';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { CodeField } from './fields/CodeField';
import { FormIntroduction } from './FormIntroduction';
import { Header } from './Header';
import type { IconGlyph } from './Icon';
import { Screen } from './Screen';
import { Text } from './Text';

interface CodeEntryLayoutProps {
  entry: CodeEntry;
  headerTitle: string;
  icon: IconGlyph;
  title: string;
  /** The address or number that the code was sent to. */
  recipient: string;
  children?: ReactNode;
}

export function CodeEntryLayout({
  entry,
  headerTitle,
  icon,
  title,
  recipient,
  children,
}: CodeEntryLayoutProps): ReactNode {
  return (
    <Screen
      header={<Header title={headerTitle} />}
      footer={
        <Button
          label={entry.canRetry ? 'Retry' : 'Continue'}
          isPending={entry.isVerifying}
          isDisabled={entry.code.length < VERIFICATION_CODE_LENGTH}
          onPress={entry.submitCode}
        />
      }
    >
      <FormIntroduction
        icon={icon}
        title={title}
        message={`Enter the ${VERIFICATION_CODE_LENGTH}-digit code we sent to\n${recipient}`}
      />
      <Card>
        <CodeField
          value={entry.code}
          errorMessage={entry.errorMessage}
          onChange={entry.changeCode}
        />
        {entry.resendDelayMs === 0 ? (
          <Button
            label="Send a new code"
            variant="link"
            isCompact
            isPending={entry.isResending}
            onPress={entry.resendCode}
          />
        ) : (
          <Text
            variant="secondary"
            color="textSecondary"
            isCentered
            style={styles.countdown}
          >
            New code in {formatTimer(entry.resendDelayMs)}
          </Text>
        )}
      </Card>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
