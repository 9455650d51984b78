import type { WithId } from '@pipit/domain/types/common';
import type { Watch } from '@pipit/domain/types/watch';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { HeroIcon } from '../../components/HeroIcon';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { formatTimer } from '../../format/time';
import { useClaimProgress } from '../../hooks/pairing/useClaims';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { spacing } from '../../theme/tokens';
import { PairingHeader } from './PairingHeader';

const STATE_TEXTS = {
  waiting: {
    title: 'Waiting for the watch',
    message:
      'Keep it switched on and somewhere with signal. You can leave this screen.',
  },
  confirming: {
    title: 'Confirm on the watch',
    message: 'When the watch shows this same code, press its key to confirm.',
  },
  expired: {
    title: 'The watch didn’t answer',
    message:
      'We waited 10 minutes. Check that it’s charged, switched on and has a working SIM card.',
  },
  replaced: {
    title: 'Someone else paired it first',
    message:
      'The code on the watch was scanned with another phone. Try again to ask them for access.',
  },
  unknown: {
    title: 'We can’t check the pairing',
    message:
      'The watch may have answered. The result will show here when this phone is back online.',
  },
};

interface ClaimStepProps {
  claim: WithId<Watch>;
  onRestart: () => void;
}

export function ClaimStep({ claim, onRestart }: ClaimStepProps): ReactNode {
  const { state, remainingMs, cancellation } = useClaimProgress(claim);
  const [isCancelled, setIsCancelled] = useState(false);
  const isPending = remainingMs > 0;
  useGoBackWhen(isCancelled);
  return (
    <Screen
      header={<PairingHeader stepNumber={3} />}
      footer={
        <>
          {!isPending && state !== 'unknown' && (
            <Button label="Try again" onPress={onRestart} />
          )}
          <Button
            label="Cancel pairing"
            variant="plain"
            isPending={cancellation.isPending}
            onPress={() => cancellation.run().then(setIsCancelled)}
          />
        </>
      }
    >
      {isPending && (
        <ConnectionBanner message="Pairing continues without you." />
      )}
      <EmptyState
        image={
          isPending ? (
            <Illustration name="watches" />
          ) : (
            <HeroIcon icon={Hourglass} tone="warning" size={120} />
          )
        }
        {...STATE_TEXTS[state]}
      >
        {isPending && (
          <Card>
            {claim.confirmationCode !== null && (
              <Text
                variant="display"
                isCentered
                aria-label={`Code ${claim.confirmationCode.split('').join(' ')}`}
                style={styles.code}
              >
                {claim.confirmationCode}
              </Text>
            )}
            <View style={styles.countdown}>
              <Spinner />
              <Text variant="label" color="textSecondary" style={styles.timer}>
                {formatTimer(remainingMs)} left
              </Text>
            </View>
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: spacing.md,
    paddingLeft: spacing.md,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  timer: { fontVariant: ['tabular-nums'] },
});
