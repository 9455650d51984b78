import type { WatchAlert } from '@pipit/domain/alertFeed';
import { getAlertPosition } from '@pipit/domain/alertPosition';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AlertLoader } from './AlertLoader';
import { AlertMap } from './AlertMap';
import { AlertPanel } from './AlertPanel';

export function AlertDetailScreen({
  route,
}: ScreenProps<'AlertDetail'>): ReactNode {
  return (
    <AlertLoader
      {...route.params}
      renderAlert={alert => <AlertDetail alert={alert} />}
    />
  );
}

function AlertDetail({ alert }: { alert: WatchAlert }): ReactNode {
  const position = getAlertPosition(alert);
  if (position) {
    return <AlertMap alert={alert} position={position} />;
  }
  return (
    <Screen header={<Header title="Alert" />} isScrollable={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          image={<Illustration name="track" />}
          title="No position"
          message="The watch hadn’t sent one yet."
        />
      </ScrollView>
      <AlertPanel alert={alert} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
