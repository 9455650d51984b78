import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { formatShortDate, formatTime } from '../../format/time';
import { useStoredAlerts } from '../../hooks/alerts/useStoredAlerts';
import { useAlertsReadAt } from '../../hooks/alerts/useUnreadAlerts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { AlertRow } from './AlertRow';

/** The newest alert of any watch, except an open SOS, which has a card of its own. */
export function LatestAlertSection(): ReactNode {
  const currentTime = useCurrentTime();
  const readAt = useAlertsReadAt();
  const alert = useStoredAlerts('recentAlerts').find(
    ({ type, acknowledgedBy }) => type !== 'sos' || acknowledgedBy !== null,
  );
  if (!alert) {
    return null;
  }
  const { occurredAt, createdAt } = alert;
  const timeLabel = isSameDay(occurredAt, currentTime)
    ? formatTime(occurredAt)
    : formatShortDate(occurredAt);
  return (
    <Section title="Latest">
      <ListCard>
        <AlertRow
          alert={alert}
          timeLabel={timeLabel}
          isUnread={createdAt > readAt}
        />
      </ListCard>
    </Section>
  );
}
