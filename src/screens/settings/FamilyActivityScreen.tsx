import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { HeroIcon } from '../../components/HeroIcon';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/Skeleton';
import { groupByDay } from '../../format/groupByDay';
import { formatDay } from '../../format/time';
import {
  useFamilyActivity,
  type FamilyActivity,
} from '../../hooks/settings/useFamilyActivity';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useNickname } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AuditEventRow } from './AuditEventRow';

export function FamilyActivityScreen({
  route,
}: ScreenProps<'FamilyActivity'>): ReactNode {
  const { watchId } = route.params;
  const activity = useFamilyActivity(watchId);
  const nickname = useNickname(watchId);
  const currentTime = useCurrentTime();
  const paddingBottom = useBottomPadding();
  return (
    <Screen header={<Header title="Family activity" />} isScrollable={false}>
      <FlatList
        data={groupByDay(activity.data ?? [], event => event.createdAt)}
        keyExtractor={day => String(day.dayStartTime)}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        renderItem={({ item: day }) => (
          <View style={styles.day}>
            <Section title={formatDay(day.dayStartTime, currentTime)}>
              <ListCard>
                {day.items.map(event => (
                  <AuditEventRow
                    key={event.id}
                    event={event}
                    nickname={nickname}
                  />
                ))}
              </ListCard>
            </Section>
          </View>
        )}
        ListHeaderComponent={activity.data && <ConnectionBanner />}
        ListEmptyComponent={<NoActivity activity={activity} />}
        ListFooterComponent={<NextPageButton activity={activity} />}
      />
    </Screen>
  );
}

function NoActivity({ activity }: { activity: FamilyActivity }): ReactNode {
  switch (activity.status) {
    case 'loading':
      return <SkeletonList rowCount={6} />;
    case 'error':
      return (
        <ErrorState
          title="Couldn’t load the activity"
          onRetry={activity.retrySubscription}
        />
      );
    case 'ready':
      return (
        <EmptyState
          image={<HeroIcon icon={History} tone="info" size={120} />}
          title="No activity yet"
          message="See who listened, joined, left, changed a setting or acknowledged an SOS."
        />
      );
  }
}

function NextPageButton({ activity }: { activity: FamilyActivity }): ReactNode {
  const { data, status, hasNextPage } = activity;
  if (!data?.length || (status === 'ready' && !hasNextPage)) {
    return null;
  }
  return status === 'error' ? (
    <Button
      label="Couldn’t load more. Retry"
      variant="link"
      onPress={activity.retrySubscription}
    />
  ) : (
    <Button
      label="Show earlier activity"
      variant="link"
      isPending={status === 'loading'}
      onPress={activity.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  day: { paddingVertical: spacing.sm },
});
