import type { WatchAlert } from '@pipit/domain/alertFeed';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatDay, formatTime } from '../../format/time';
import { useSosAcknowledgement } from '../../hooks/alerts/useSosAcknowledgement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUserId } from '../../hooks/useSession';

interface SosAcknowledgementProps {
  alert: WatchAlert;
  isCompact: boolean;
}

/** The Acknowledge button, or who acknowledged and when. */
export function SosAcknowledgement({
  alert,
  isCompact,
}: SosAcknowledgementProps): ReactNode {
  const userId = useUserId();
  const currentTime = useCurrentTime();
  const acknowledgement = useSosAcknowledgement(alert);
  const { acknowledgedBy, acknowledgedByLabel, acknowledgedAt } = alert;
  if (acknowledgedAt === null) {
    return (
      <Button
        label="Acknowledge"
        icon={Check}
        variant="dangerTinted"
        isCompact={isCompact}
        isPending={acknowledgement.isPending}
        onPress={acknowledgement.run}
      />
    );
  }
  return (
    <Banner
      icon={CircleCheck}
      tone="success"
      title={`Acknowledged by ${acknowledgedBy === userId ? 'you' : acknowledgedByLabel}`}
      message={`${formatDay(acknowledgedAt, currentTime)} at ${formatTime(acknowledgedAt)}`}
    />
  );
}
