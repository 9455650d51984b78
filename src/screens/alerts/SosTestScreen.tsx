import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/Skeleton';
import { useSosTest } from '../../hooks/settings/useSosTest';
import type { Action } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { FamilyLoader } from '../settings/FamilyLoader';
import { NotificationBanner } from '../watches/SafetyBanners';
import { SosTestDoNotDisturb } from './SosTestDoNotDisturb';
import { SosTestRecipient } from './SosTestRecipient';
import { SosTestSummary } from './SosTestSummary';

const SENT_FOOTNOTE =
  'We can’t see whether a text arrived, so ask each person if they got it.';

export function SosTestScreen({ route }: ScreenProps<'SosTest'>): ReactNode {
  const { watchId } = route.params;
  const { latestTest, latestTestLabel, results, sending } = useSosTest(watchId);
  const header = <Header title="SOS test" />;

  if (latestTest.data === undefined) {
    return (
      <Screen header={header}>
        {latestTest.status === 'error' ? (
          <ErrorState
            title="Couldn’t load the last test"
            onRetry={latestTest.retrySubscription}
          />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  const hasTest = latestTest.data !== null;
  return (
    <Screen
      header={header}
      footer={
        <SendButton
          label={hasTest ? 'Send another test' : 'Send a test'}
          sending={sending}
        />
      }
    >
      <FamilyLoader watchId={watchId}>
        <NotificationBanner hasWatch />
        <SosTestSummary results={results} latestTestLabel={latestTestLabel} />
        <Section
          title={hasTest ? 'Results' : 'Who gets it'}
          footnote={hasTest ? SENT_FOOTNOTE : undefined}
        >
          <ListCard>
            {results.map(result => (
              <SosTestRecipient
                key={result.guardian?.userId ?? result.phoneE164}
                result={result}
              />
            ))}
          </ListCard>
        </Section>
        <SosTestDoNotDisturb />
      </FamilyLoader>
    </Screen>
  );
}

function SendButton({
  label,
  sending,
}: {
  label: string;
  sending: Action;
}): ReactNode {
  return (
    <View style={styles.footer}>
      {sending.errorMessage !== undefined && (
        <Banner
          icon={CircleAlert}
          tone={sending.failureReason === 'rate_limited' ? 'warning' : 'danger'}
          title="Couldn’t send the test"
          message={sending.errorMessage}
        />
      )}
      <Button
        label={label}
        isPending={sending.isPending}
        onPress={sending.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
