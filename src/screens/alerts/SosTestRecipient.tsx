import type {
  ChannelStatus,
  RecipientResult,
} from '@pipit/domain/sosTestResults';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatOptionalPhoneNumber } from '../../format/family';
import { getSosTestAdvice } from '../../format/sosTestAdvice';
import { useUserId } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme/tokens';
import { GuardianRow } from '../settings/GuardianRow';

type BadgesByStatus = Record<ChannelStatus, ComponentProps<typeof Badge>>;

const PUSH_BADGES: BadgesByStatus = {
  untested: { label: 'App not tested' },
  pending: { label: 'Waiting for app', icon: Clock, tone: 'info' },
  succeeded: { label: 'App got it', icon: Check, tone: 'success' },
  failed: { label: 'App didn’t get it', icon: CircleAlert, tone: 'warning' },
};

const SMS_BADGES: BadgesByStatus = {
  untested: { label: 'Text not tested' },
  pending: { label: 'Sending text', icon: Clock, tone: 'info' },
  succeeded: { label: 'Text sent', icon: Check, tone: 'success' },
  failed: { label: 'Text failed', icon: CircleAlert, tone: 'danger' },
};

export function SosTestRecipient({
  result,
}: {
  result: RecipientResult;
}): ReactNode {
  const navigation = useNavigation();
  const userId = useUserId();
  const { guardian, phoneE164, pushStatus, smsStatus } = result;
  const subtitle = formatOptionalPhoneNumber(phoneE164);
  return (
    <View>
      {guardian ? (
        <GuardianRow guardian={guardian} subtitle={subtitle} />
      ) : (
        <ListRow
          icon={Phone}
          tone="danger"
          title="Emergency contact"
          subtitle={subtitle}
        />
      )}
      <View style={styles.details}>
        <View style={styles.badges}>
          {pushStatus && <Badge {...PUSH_BADGES[pushStatus]} />}
          {phoneE164 ? (
            <Badge {...SMS_BADGES[smsStatus]} />
          ) : (
            <Badge label="No text" icon={CircleAlert} tone="warning" />
          )}
        </View>
        {getSosTestAdvice(result, userId).map(advice => (
          <Text key={advice} variant="secondary">
            {advice}
          </Text>
        ))}
        {guardian?.userId === userId && !phoneE164 && (
          <Button
            label="Add my number"
            variant="tinted"
            isCompact
            onPress={() => navigation.navigate('PhoneNumber')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    paddingLeft: spacing.lg + sizes.iconTile + spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
