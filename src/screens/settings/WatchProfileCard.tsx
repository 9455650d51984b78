import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EditButton } from '../../components/EditButton';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useIsPrimaryGuardian, useWatch } from '../../hooks/useWatch';
import { useWatchStatus } from '../../hooks/useWatchStatus';

export function WatchProfileCard({ watchId }: { watchId: string }): ReactNode {
  const { nickname, simE164 } = useWatch(watchId);
  const { isOnline } = useWatchStatus(watchId);
  return (
    <Card style={styles.card}>
      <WatchAvatar watchId={watchId} size={58} isOnline={isOnline} />
      <View style={styles.text}>
        <Text
          variant="title"
          numberOfLines={1}
          aria-label={`${nickname}, ${isOnline ? 'online' : 'offline'}`}
        >
          {nickname}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatPhoneNumber(simE164)}
        </Text>
      </View>
      <ProfileButton watchId={watchId} />
    </Card>
  );
}

function ProfileButton({ watchId }: { watchId: string }): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isPrimary = useIsPrimaryGuardian(watchId);
  const openProfile = (): void =>
    navigation.navigate('WatchProfile', { watchId });
  if (!isPrimary) {
    return (
      <IconButton
        icon={ChevronRight}
        label="View profile"
        variant="tinted"
        onPress={openProfile}
      />
    );
  }
  // In a narrow window, the Edit label would wrap the phone number.
  return isNarrow ? (
    <IconButton
      icon={Pencil}
      label="Edit profile"
      variant="tinted"
      onPress={openProfile}
    />
  ) : (
    <EditButton accessibilityLabel="Edit profile" onPress={openProfile} />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
