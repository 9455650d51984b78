import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EditButton } from '../../components/EditButton';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsPrimaryGuardian, useWatch } from '../../hooks/useWatch';

export function WatchProfileCard({ watchId }: { watchId: string }): ReactNode {
  const navigation = useNavigation();
  const { nickname, simE164, online } = useWatch(watchId);
  const isPrimary = useIsPrimaryGuardian(watchId);
  const openProfile = (): void =>
    navigation.navigate('WatchProfile', { watchId });
  return (
    <Card style={styles.card}>
      <WatchAvatar watchId={watchId} size={60} isOnline={online} />
      <View style={styles.text}>
        <Text
          variant="title"
          numberOfLines={2}
          aria-label={`${nickname}, ${online ? 'online' : 'offline'}`}
        >
          {nickname}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatPhoneNumber(simE164)}
        </Text>
      </View>
      {isPrimary ? (
        <EditButton accessibilityLabel="Edit profile" onPress={openProfile} />
      ) : (
        <IconButton
          icon={ChevronRight}
          label="View profile"
          variant="plain"
          onPress={openProfile}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
