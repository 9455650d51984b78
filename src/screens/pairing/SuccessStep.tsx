import { useIsFocused } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNickname } from '../../hooks/useWatch';
import { radii, spacing } from '../../theme/tokens';
import { PairingHeader } from './PairingHeader';

const AUTO_CONTINUE_DELAY_MS = 2500;

interface SuccessStepProps {
  watchId: string;
  onContinue: () => void;
}

export function SuccessStep({
  watchId,
  onContinue,
}: SuccessStepProps): ReactNode {
  const styles = useStyles();
  const nickname = useNickname(watchId);
  const { isUndetermined, enableNotifications } = useNotificationPermission();
  const continueToMap = useEffectEvent(onContinue);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isUndetermined) {
      const timer = setTimeout(() => continueToMap(), AUTO_CONTINUE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, isUndetermined]);

  return (
    <Screen
      header={<PairingHeader stepNumber={3} />}
      footer={
        isUndetermined ? (
          <>
            <Button
              label="Turn on notifications"
              onPress={() => enableNotifications().then(onContinue)}
            />
            <Button label="Not now" variant="plain" onPress={onContinue} />
          </>
        ) : (
          <Button label="Open the map" onPress={onContinue} />
        )
      }
    >
      <EmptyState
        title={`${nickname}’s watch is paired`}
        message="You can now see where it is, call it and send it messages."
        image={
          <View style={styles.halo}>
            <WatchAvatar watchId={watchId} size={120} />
            <View style={styles.check}>
              <Icon glyph={Check} size={24} color="onFill" />
            </View>
          </View>
        }
      />
      {isUndetermined && (
        <ListCard>
          <ListRow
            icon={BellRing}
            tone="warning"
            title="Don’t miss an SOS"
            subtitle={`Pipit needs notifications to tell you at once when ${nickname} needs help, arrives or leaves.`}
          />
        </ListCard>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  check: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.successTint,
    backgroundColor: colors.online,
  },
}));
