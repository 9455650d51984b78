import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/fields/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSetupDismissal } from '../../hooks/map/useSetupDismissal';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useProfile } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';

/** Offers the steps that are still open before an SOS can reach this guardian. */
export function SetupCard({ watchId }: { watchId: string }): ReactNode {
  const navigation = useNavigation();
  const { phoneE164 } = useProfile();
  const { isDenied, isUndetermined, enableNotifications } =
    useNotificationPermission();
  const { isDismissed, dismissCard } = useSetupDismissal(watchId);
  const needsNotifications = isDenied || isUndetermined;

  function openSosTest(): void {
    navigation.navigate('SosTest', { watchId });
    if (phoneE164 && !needsNotifications) {
      dismissCard();
    }
  }

  if (isDismissed) {
    return null;
  }
  return (
    <Card isInset isPadded={false}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" style={styles.title}>
          Be ready for an SOS
        </Text>
        <IconButton
          icon={X}
          label="Dismiss set-up"
          variant="plain"
          onPress={dismissCard}
        />
      </View>
      <View style={styles.steps}>
        {needsNotifications && (
          <Chip
            label="Turn on notifications"
            leading={<Icon glyph={Bell} size={16} color="primary" />}
            onPress={enableNotifications}
          />
        )}
        {!phoneE164 && (
          <Chip
            label="Add your number"
            leading={<Icon glyph={Smartphone} size={16} color="primary" />}
            onPress={() => navigation.navigate('PhoneNumber')}
          />
        )}
        <Chip
          label="Send a test"
          leading={<Icon glyph={Siren} size={16} color="primary" />}
          onPress={openSosTest}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  steps: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
});
