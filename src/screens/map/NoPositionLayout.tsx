import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { BackButton, HeaderRow } from '../../components/Header';
import { HeroIcon } from '../../components/HeroIcon';
import { Screen } from '../../components/Screen';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { spacing } from '../../theme/tokens';

interface NoPositionLayoutProps {
  refreshButton: ReactNode;
  panel: ReactNode;
}

export function NoPositionLayout({
  refreshButton,
  panel,
}: NoPositionLayoutProps): ReactNode {
  const isCompact = useIsCompactWindow();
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
      <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
        <EmptyState
          image={
            isCompact ? (
              <HeroIcon icon={MapPinOff} tone="info" />
            ) : (
              <Illustration name="track" />
            )
          }
          title="Looking for the watch"
          message="It finds itself fastest outdoors."
        />
      </ScrollView>
      {panel}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  refresh: { flex: 1, alignItems: 'flex-end' },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
