import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { BackButton, HeaderRow } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/tokens';

interface NoPositionLayoutProps {
  refreshButton: ReactNode;
  panel: ReactNode;
}

export function NoPositionLayout({
  refreshButton,
  panel,
}: NoPositionLayoutProps): ReactNode {
  return (
    <Screen
      isScrollable={false}
      header={
        <HeaderRow>
          <BackButton />
          <View style={styles.refresh}>{refreshButton}</View>
        </HeaderRow>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          image={<Illustration name="track" />}
          title="Looking for the watch"
          message="It finds itself fastest outdoors."
        />
      </ScrollView>
      {panel}
    </Screen>
  );
}

const styles = StyleSheet.create({
  refresh: { flex: 1, alignItems: 'flex-end' },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
