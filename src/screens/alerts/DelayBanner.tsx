import type { Alert } from '@pipit/domain/types/alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatDuration } from '../../format/time';

/** Renders nothing for an alert that arrived on time. */
export function DelayBanner({ alert }: { alert: Alert }): ReactNode {
  return (
    alert.isDelayed && (
      <Banner
        icon={Hourglass}
        title={`Delayed by ${formatDuration(alert.createdAt - alert.occurredAt)}`}
        message="The watch may have had no signal."
      />
    )
  );
}
