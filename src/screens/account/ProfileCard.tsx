import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EditButton } from '../../components/EditButton';
import { Gradient } from '../../components/Gradient';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getInitial } from '../../format/text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useProfile } from '../../hooks/useSession';
import { radii, spacing } from '../../theme/tokens';
import { NameSheet } from './NameSheet';

export function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const { displayName, email, phoneE164 } = useProfile();
  const isNarrow = useIsNarrowWindow();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <Gradient name="primary" borderRadius={radii.pill} />
          <Text variant="title" color="onFill" allowFontScaling={false}>
            {getInitial(displayName)}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="heading">{displayName}</Text>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={isNarrow ? undefined : 1}
            adjustsFontSizeToFit={!isNarrow}
          >
            {email}
          </Text>
        </View>
        <EditButton
          accessibilityLabel="Edit your name"
          onPress={() => setIsEditing(true)}
        />
      </View>
      <ListRow
        icon={Phone}
        tone={phoneE164 ? 'info' : 'warning'}
        title={
          phoneE164 ? formatPhoneNumber(phoneE164) : 'Add your phone number'
        }
        subtitle={
          phoneE164
            ? 'Verified · for Listen and SMS'
            : 'For SOS texts and Listen'
        }
        onPress={() => navigation.navigate('PhoneNumber')}
      />
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  identity: {
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
