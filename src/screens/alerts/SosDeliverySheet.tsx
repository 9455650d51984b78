import type { WatchAlert } from '@pipit/domain/alertFeed';
import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import type { SmsDelivery } from '@pipit/domain/types/alert';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { IconGlyph } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useUserId } from '../../hooks/useSession';
import { useGuardianships } from '../../hooks/useWatch';
import type { Tone } from '../../theme/themes';

const SMS_STATUSES: Record<
  SmsDelivery['status'],
  { icon: IconGlyph; tone: Tone; value: string }
> = {
  pending: { icon: Clock, tone: 'info', value: 'Sending' },
  sent: { icon: Check, tone: 'success', value: 'Sent' },
  failed: { icon: CircleAlert, tone: 'danger', value: 'Failed' },
};

interface SosDeliverySheetProps {
  alert: WatchAlert;
  onClose: () => void;
}

export function SosDeliverySheet({
  alert,
  onClose,
}: SosDeliverySheetProps): ReactNode {
  const ownUserId = useUserId();
  const guardians = useGuardianships(alert.watchId).filter(
    ({ state }) => state === 'active',
  );
  const smsDeliveries = Object.entries(alert.smsDeliveries).sort(
    ([first], [second]) => first.localeCompare(second),
  );

  function getRecipientLabel(userId: string | null): string {
    const guardian = guardians.find(candidate => candidate.userId === userId);
    return userId === ownUserId
      ? 'You'
      : (guardian?.relationship ??
          (userId ? 'Former guardian' : 'Emergency contact'));
  }

  return (
    <Sheet title="Who was alerted" onClose={onClose}>
      <Section title="Received in the app">
        <ListCard isInset>
          {guardians.map(({ userId }) =>
            alert.receivedByUserIds.includes(userId) ? (
              <ListRow
                key={userId}
                icon={Check}
                tone="success"
                title={getRecipientLabel(userId)}
                value="Received"
              />
            ) : (
              <ListRow
                key={userId}
                icon={Clock}
                tone="warning"
                title={getRecipientLabel(userId)}
                value="Not yet"
              />
            ),
          )}
        </ListCard>
      </Section>
      <Section
        title="By SMS"
        footnote={
          smsDeliveries.length > 0
            ? 'We can tell that an SMS was sent, but not whether it arrived. Call anyone who must know.'
            : 'No SMS has been sent. They go to emergency contacts and to guardians with a phone number.'
        }
      >
        {smsDeliveries.length > 0 && (
          <ListCard isInset>
            {smsDeliveries.map(([phoneE164, { userId, status }]) => (
              <ListRow
                key={phoneE164}
                title={formatPhoneNumber(phoneE164)}
                subtitle={getRecipientLabel(userId)}
                {...SMS_STATUSES[status]}
              />
            ))}
          </ListCard>
        )}
      </Section>
      <Button label="Done" variant="tinted" onPress={onClose} />
    </Sheet>
  );
}
